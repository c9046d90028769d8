import type { Subject } from './pictures/landscape';
import type { LightingName } from './pictures/lighting';
import type { DemoHandle } from './riders';

export type PhotoSubject = Subject | 'bike';

/** In a caption, {pass} and {town} stand for places on the post's route. */
export type DemoPost = [
  author: DemoHandle,
  caption: string,
  lighting: LightingName,
  photos: PhotoSubject[],
  privacy?: 'followers' | 'hiddenRoute',
];

/** Newest first. */
export const DEMO_POSTS: DemoPost[] = [
  [
    'giulia',
    'Had {pass} to myself for a whole hour. New tarmac on the way down!',
    'morning',
    ['road', 'bike', 'pass'],
  ],
  ['mara', 'Stopped by the lake for five minutes and stayed for forty.', 'sunset', ['lake', 'bike']],
  ['jonas_w', 'The strudel in {town} is worth the detour. So is the road.', 'autumn', ['meadow']],
  ['niamh', 'My favourite practice road. Every kind of corner, hardly any traffic.', 'noon', []],
  ['luca_b', 'First run since the rebuild. Not a drop of oil on the floor.', 'golden', ['bike', 'forest']],
  ['aiko', 'First proper hairpins, and I only talked to myself in half of them.', 'noon', ['pass', 'road']],
  ['samir', 'Straight from the night shift to {pass}. Better than sleep.', 'dawn', ['road'], 'followers'],
  ['ingrid', '', 'mist', ['lake', 'forest', 'meadow']],
  ['mara', 'Alarm at five, coffee in {town} by seven. No regrets.', 'dawn', ['pass', 'lake', 'road']],
  ['tomaz', 'The thin white line went somewhere after all.', 'morning', ['bike', 'forest']],
  ['jose_moto', 'Round the block to bed in new pads. They work.', 'noon', [], 'hiddenRoute'],
  ['elodie', 'Camped above {town}. Cold hands, clear sky, perfect silence.', 'dusk', ['lake', 'meadow']],
  ['piet', 'More bends today than in all my years of riding at home.', 'noon', ['road']],
  ['giulia', 'Keeping this one among friends. Please leave it quiet.', 'golden', ['pass'], 'followers'],
  ['jonas_w', 'Gravel in the top two hairpins of {pass}. Take it easy up there.', 'mist', []],
  ['jose_moto', 'Closed the workshop early. It was that kind of evening.', 'golden', ['road', 'bike']],
  ['mara', 'The long way round to the bakery.', 'morning', ['meadow']],
  ['ingrid', 'Waited an hour for this light, and would again.', 'sunset', ['forest', 'lake']],
  ['niamh', 'Took three new riders over {pass}. Three very big grins at the top.', 'morning', ['pass']],
  ['samir', '', 'dawn', []],
  ['luca_b', 'Seven bikes, one breakdown, two lunches. A good Sunday.', 'autumn', ['road', 'meadow']],
  ['aiko', 'Washed her, then rode straight into a herd of cows.', 'noon', ['bike']],
  ['tomaz', 'Cloud all the way up, then this.', 'mist', ['forest']],
  ['mara', 'Scouting for the club weekend. Who is in?', 'noon', ['lake'], 'followers'],
  ['elodie', 'Moving camp. Everything I own weighs 24 kilos.', 'autumn', ['bike', 'road']],
  ['piet', 'I now understand why tyres have sides.', 'golden', ['pass']],
  ['giulia', 'Home by moonlight after pizza in {town}.', 'dusk', ['road']],
  ['jonas_w', 'A full tank and no plan.', 'noon', ['lake', 'bike', 'meadow', 'forest']],
  ['jose_moto', 'Two clicks more rebound and it is a different bike.', 'morning', []],
  [
    'ingrid',
    'The chapel above {town}. The bells started as I took my helmet off.',
    'morning',
    ['meadow', 'bike'],
  ],
  ['mara', '{pass}, ticked off at last. Ride it clockwise.', 'autumn', ['pass', 'forest']],
  ['niamh', 'Wet roads are good teachers.', 'mist', ['road']],
  ['samir', 'Empty roads, flat water.', 'dawn', ['lake', 'bike']],
  ['luca_b', 'The road my father taught me on.', 'golden', ['meadow'], 'followers'],
  ['tomaz', 'Roadworks outside {town}, ten minutes at the lights. The rest is lovely.', 'noon', []],
  ['aiko', 'My longest day so far. Everything aches and I want to go again.', 'sunset', ['road']],
  ['elodie', '', 'golden', ['lake']],
  ['mara', 'After work, before dark. Just.', 'dusk', ['forest']],
  ['piet', 'Is it always this pretty here? How does anyone watch the road?', 'morning', ['lake', 'bike']],
  ['giulia', 'Fresh tyres, scrubbed in properly.', 'autumn', ['bike']],
  ['jonas_w', 'Four degrees on {pass}. Heated grips earn their keep.', 'dawn', ['forest']],
  [
    'jose_moto',
    'Customer said it made a noise in left-handers. Had to be thorough.',
    'noon',
    ['pass'],
    'followers',
  ],
  ['ingrid', 'No hurry at all.', 'autumn', ['lake']],
  ['mara', '', 'mist', ['road', 'lake']],
  ['niamh', 'A day off, so naturally I went riding.', 'sunset', ['bike']],
  ['samir', 'Found a new way to {town}. Twice as long, ten times as good.', 'morning', ['forest']],
  ['tomaz', 'One tank, one sandwich, no motorway.', 'golden', ['road']],
  ['luca_b', 'She started on the second try, so we went out.', 'morning', []],
];
