export interface Lighting {
  /** From the zenith to the horizon. */
  sky: readonly [string, string, string];
  sun: string;
  sunY: number;
  haze: string;
  litRock: string;
  shadedRock: string;
  grass: string;
  /** The darkest foreground colour. */
  shadow: string;
  hasStars?: boolean;
}

export const LIGHTINGS = {
  dawn: {
    sky: ['#5b6fb0', '#e3a3b4', '#ffdcb0'],
    sun: '#fff3d6',
    sunY: 250,
    haze: '#d9aebd',
    litRock: '#f3b3a2',
    shadedRock: '#77709f',
    grass: '#586b78',
    shadow: '#1c2340',
  },
  morning: {
    sky: ['#4b9bd8', '#a5d5ee', '#f4f3dc'],
    sun: '#fffdf0',
    sunY: 130,
    haze: '#b4d6de',
    litRock: '#dcd8d0',
    shadedRock: '#6f8dab',
    grass: '#86b455',
    shadow: '#123a35',
  },
  noon: {
    sky: ['#1f6fc9', '#62aee8', '#cfeaf7'],
    sun: '#ffffff',
    sunY: 70,
    haze: '#9cc6e2',
    litRock: '#cfd3d8',
    shadedRock: '#587ba5',
    grass: '#6aa844',
    shadow: '#0f3328',
  },
  mist: {
    sky: ['#8fb0b5', '#c9dcd6', '#f3f1e0'],
    sun: '#fffdf2',
    sunY: 170,
    haze: '#cfdfd8',
    litRock: '#cbd6d0',
    shadedRock: '#8ca8ab',
    grass: '#5f9078',
    shadow: '#12333a',
  },
  autumn: {
    sky: ['#5f9fc0', '#c3d9d3', '#fbe7bd'],
    sun: '#fff8dc',
    sunY: 160,
    haze: '#dccfae',
    litRock: '#ecd2ac',
    shadedRock: '#82859b',
    grass: '#d09a38',
    shadow: '#3a2a1c',
  },
  golden: {
    sky: ['#e48a5c', '#f9c074', '#ffeab0'],
    sun: '#fffbe0',
    sunY: 230,
    haze: '#f3bb85',
    litRock: '#f7b678',
    shadedRock: '#ad6c66',
    grass: '#a8733c',
    shadow: '#35202a',
  },
  sunset: {
    sky: ['#3d3378', '#d65f7c', '#ffb86b'],
    sun: '#ffe9b8',
    sunY: 280,
    haze: '#d9808a',
    litRock: '#f58f72',
    shadedRock: '#673f7c',
    grass: '#5e3a62',
    shadow: '#1a1230',
  },
  dusk: {
    sky: ['#0d1840', '#2f4d8c', '#d99b94'],
    sun: '#eef2ff',
    sunY: 130,
    haze: '#5f71a6',
    litRock: '#8f95c4',
    shadedRock: '#333f75',
    grass: '#2a4565',
    shadow: '#090f24',
    hasStars: true,
  },
} as const satisfies Record<string, Lighting>;

export type LightingName = keyof typeof LIGHTINGS;
