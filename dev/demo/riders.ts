interface DemoRider {
  handle: string;
  displayName: string;
  bio: string;
  homeRegion: string;
  ridingSince: number;
  homeTownIndex: number;
  /** Scales the speeds of this rider's tracks. */
  speedFactor: number;
}

export const DEMO_RIDERS = [
  {
    handle: 'mara',
    displayName: 'Mara Kofler',
    bio: 'Up before the coaches. Collecting every pass within a day of home.',
    homeRegion: 'South Tyrol',
    ridingSince: 2012,
    homeTownIndex: 0,
    speedFactor: 0.95,
  },
  {
    handle: 'jonas_w',
    displayName: 'Jonas Weber',
    bio: 'Panniers always packed. Will detour for strudel.',
    homeRegion: 'Upper Bavaria',
    ridingSince: 2004,
    homeTownIndex: 3,
    speedFactor: 0.86,
  },
  {
    handle: 'giulia',
    displayName: 'Giulia Ferraro',
    bio: 'Track days in spring, mountains the rest of the year.',
    homeRegion: 'Trentino',
    ridingSince: 2015,
    homeTownIndex: 7,
    speedFactor: 1.04,
  },
  {
    handle: 'jose_moto',
    displayName: 'José Álvarez',
    bio: 'Came for one summer and never left. Mechanic by day.',
    homeRegion: 'Belluno',
    ridingSince: 2009,
    homeTownIndex: 10,
    speedFactor: 0.98,
  },
  {
    handle: 'ingrid',
    displayName: 'Ingrid Solberg',
    bio: 'Slow roads, long lunches, a camera in the tank bag.',
    homeRegion: 'East Tyrol',
    ridingSince: 1996,
    homeTownIndex: 14,
    speedFactor: 0.76,
  },
  {
    handle: 'tomaz',
    displayName: 'Tomaž Novak',
    bio: 'If the map shows a thin white line, I want to know where it goes.',
    homeRegion: 'Upper Carniola',
    ridingSince: 2011,
    homeTownIndex: 17,
    speedFactor: 0.84,
  },
  {
    handle: 'aiko',
    displayName: 'Aiko Tanaka',
    bio: 'Small bike, big mountains.',
    homeRegion: 'South Tyrol',
    ridingSince: 2022,
    homeTownIndex: 21,
    speedFactor: 0.82,
  },
  {
    handle: 'luca_b',
    displayName: 'Luca Bernardi',
    bio: 'Air-cooled or nothing. Sunday rides leave the square at nine.',
    homeRegion: 'Lombardy',
    ridingSince: 1988,
    homeTownIndex: 5,
    speedFactor: 0.78,
  },
  {
    handle: 'niamh',
    displayName: "Niamh O'Connell",
    bio: 'Riding instructor. Look where you want to go.',
    homeRegion: 'Tyrol',
    ridingSince: 2007,
    homeTownIndex: 28,
    speedFactor: 0.92,
  },
  {
    handle: 'samir',
    displayName: 'Samir Haddad',
    bio: 'Night-shift nurse, so the weekday roads are all mine.',
    homeRegion: 'Veneto',
    ridingSince: 2018,
    homeTownIndex: 12,
    speedFactor: 0.96,
  },
  {
    handle: 'elodie',
    displayName: 'Élodie Marchand',
    bio: 'Tent, stove, two wheels. Working my way east along the Alps.',
    homeRegion: 'Savoie',
    ridingSince: 2014,
    homeTownIndex: 35,
    speedFactor: 0.83,
  },
  {
    handle: 'piet',
    displayName: 'Piet van der Meer',
    bio: 'From the flattest country in Europe, making up for lost bends.',
    homeRegion: 'Gelderland',
    ridingSince: 2019,
    homeTownIndex: 24,
    speedFactor: 0.88,
  },
] as const satisfies DemoRider[];

export type DemoHandle = (typeof DEMO_RIDERS)[number]['handle'];

export function getDemoEmail(handle: string): string {
  return `${handle}@demo.bendline.test`;
}
