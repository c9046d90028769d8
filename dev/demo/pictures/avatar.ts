import { getCyclicItem } from '../../region/random';
import { createSvgDocument, defineGradient, fillCircle, fillPath, mixColors, strokePath } from './svg';

const AVATAR_SIZE = 400;
const SHELL =
  'M88 214C76 128 132 72 204 72C268 72 308 116 316 170L332 246C334 272 318 296 292 302L196 290L110 266Z';
const VISOR = 'M186 168C226 150 276 146 314 152L328 222C286 234 226 222 192 200Z';

const COLOR_SCHEMES = [
  { background: '#f6a94a', shell: '#f8fafc', graphic: '#d62f2f', visor: '#27364d' },
  { background: '#5ab0d6', shell: '#20242c', graphic: '#f5c518', visor: '#e08a2b' },
  { background: '#e9806e', shell: '#14575c', graphic: '#f3e7cf', visor: '#1d2733' },
  { background: '#8cc7a1', shell: '#e8632b', graphic: '#1c1f26', visor: '#2c4a78' },
  { background: '#9c8fdb', shell: '#f4efe4', graphic: '#2450a8', visor: '#20242c' },
  { background: '#f2d06b', shell: '#2456b8', graphic: '#f8fafc', visor: '#171b24' },
  { background: '#3f6b8f', shell: '#f2c21b', graphic: '#20242c', visor: '#20242c' },
  { background: '#cfe3e8', shell: '#c92a33', graphic: '#f8fafc', visor: '#222b3a' },
  { background: '#e7a9c0', shell: '#343946', graphic: '#5fe0c5', visor: '#7a4fd0' },
  { background: '#2f7a68', shell: '#ece3cf', graphic: '#8a4a26', visor: '#39291f' },
  { background: '#d9c4a1', shell: '#4d6b3a', graphic: '#f0a43a', visor: '#1c222b' },
  { background: '#c9514a', shell: '#c9ced6', graphic: '#20242c', visor: '#1f6fa8' },
];

const GRAPHICS = [
  'M70 190C100 100 200 76 310 116L316 136C210 100 120 120 84 226Z',
  'M70 222L340 252V274L70 244ZM70 204L190 216V224L70 212Z',
  'M70 150L190 184L120 280H70ZM170 60L250 150L290 146L220 60Z',
  'M70 232C160 200 220 250 340 244V320H70Z',
  'M130 60L96 280H124L170 60ZM184 60L138 290H148L196 60Z',
];

/** A rider in a full-face helmet. */
export function drawAvatar(avatarIndex: number): string {
  const { background, shell, graphic, visor } = getCyclicItem(COLOR_SCHEMES, avatarIndex);
  const elements = [
    defineGradient('background', [mixColors(background, '#ffffff', 0.3), background]),
    defineGradient('shell', [mixColors(shell, '#ffffff', 0.15), shell, mixColors(shell, '#000000', 0.25)]),
    defineGradient('visor', [mixColors(visor, '#ffffff', 0.3), visor, mixColors(visor, '#000000', 0.5)]),
    fillPath('M0 0H400V400H0Z', 'url(#background)'),
    fillPath('M0 290L60 220L130 290L250 250L350 200L400 250V400H0Z', '#000000', 0.1),
    fillPath('M40 400C50 340 96 318 132 306L140 260L250 280L252 316C300 330 336 356 344 400Z', '#1d212a'),
    strokePath('M92 372C116 340 160 334 196 352', graphic, 10),
    fillPath(SHELL, 'url(#shell)'),
    `<clipPath id="helmet"><path d="${SHELL}"/></clipPath>`,
    `<g clip-path="url(#helmet)">${fillPath(getCyclicItem(GRAPHICS, avatarIndex), graphic)}</g>`,
    strokePath('M110 266L196 290L292 302M296 258l20 -3M294 272l18 -3', '#14161b', 8),
    strokePath(VISOR, '#14161b', 9),
    fillPath(VISOR, 'url(#visor)'),
    fillPath('M262 153L286 151L262 222L240 217Z', '#ffffff', 0.22),
    fillCircle(190, 184, 15, '#14161b'),
    fillCircle(190, 184, 6, '#aab0ba'),
    strokePath('M128 126C148 100 176 88 206 88', '#ffffff', 7, 0.45),
  ];
  return createSvgDocument(elements, AVATAR_SIZE, AVATAR_SIZE);
}
