import type { Random } from './random';

const combineParts = (prefixes: string, suffixes: string) =>
  prefixes.split(' ').flatMap((prefix) => suffixes.split(' ').map((suffix) => prefix + suffix));

const GERMAN_STEMS = 'Alten Birken Erlen Falken Hirsch Lärchen Raben Rosen Silber Sonnen Tannen Wolken';
const ITALIAN_STEMS = 'Arv Bald Camp Cerv Dov Fald Lav Mont Ors Prad Ronc Salv Tarv Vall Verd Zor';

const TOWN_NAMES = [
  ...combineParts(GERMAN_STEMS, 'au bach bruck egg ried'),
  ...combineParts(ITALIAN_STEMS, 'ana esio ella edo iano ena azza ego'),
];
const PASS_NAMES = [
  ...combineParts(GERMAN_STEMS, 'joch sattel pass'),
  ...combineParts(ITALIAN_STEMS, 'ora ino aia ei etta olo').map((name) => `Passo ${name}`),
];
const LAKE_NAMES = [
  ...combineParts(GERMAN_STEMS, 'see'),
  ...combineParts(ITALIAN_STEMS, 'ia eno').map((name) => `Lago di ${name}`),
];

export const STREET_NAMES = [
  ...combineParts('Kirch Mühl Schul Garten Brunnen Markt Wiesen', 'weg gasse'),
  ...'Larici Prati Mulini Fiori Pini Masi Fabbri Tigli Monti Campi'
    .split(' ')
    .map((name) => `Via dei ${name}`),
];

export function shuffleNames(random: Random) {
  return {
    townNames: random.shuffleItems(TOWN_NAMES),
    passNames: random.shuffleItems(PASS_NAMES),
    lakeNames: random.shuffleItems(LAKE_NAMES),
  };
}
