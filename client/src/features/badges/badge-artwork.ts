import type { Badge } from '@bendline/core/badges';

interface BadgeArtwork {
  strokePath: string;
  fillPath: string;
}

/** SVG paths on a 64 by 64 grid. */
export const BADGE_ARTWORK: Record<Badge['code'], BadgeArtwork> = {
  // A chequered flag.
  first_ride: {
    strokePath: 'M21 47 V18 M21 20 H45 V38 H21',
    fillPath: 'M21 20h6v6h-6Z M33 20h6v6h-6Z M27 26h6v6h-6Z M39 26h6v6h-6Z M21 32h6v6h-6Z M33 32h6v6h-6Z',
  },
  // The number 100 under a star.
  century: {
    strokePath:
      'M17 31 L21 28 V42 M26.5 32.5 a4 4.5 0 0 1 8 0 v5 a4 4.5 0 0 1 -8 0Z M39 32.5 a4 4.5 0 0 1 8 0 v5 a4 4.5 0 0 1 -8 0Z',
    fillPath: 'M32 13.5 l1.7 3.5 3.8 .5 -2.8 2.7 .7 3.8 -3.4 -1.8 -3.4 1.8 .7 -3.8 -2.8 -2.7 3.8 -.5Z',
  },
  // A road to distant mountains.
  long_haul: {
    strokePath: 'M28 35 L20 47 M36 35 L44 47 M32 37 V39 M32 44 V48',
    fillPath: 'M14 31 L27 14.5 L34 23.5 L39 18.5 L50 31Z',
  },
  // A full-face helmet with a heart.
  ride_lover: {
    strokePath:
      'M20 41 C12 31 19 18 31 18 C41 18 47 25 47 33 V42 Q47 47 42 46Z M46 28 H38 Q34 28 35 32 Q36 36 47 37',
    fillPath: 'M26 36 C17 30 22.5 24 26 28.5 C29.5 24 35 30 26 36Z',
  },
  // An instant photo of a landscape.
  memory_maker: {
    strokePath: 'M20 17 H44 V47 H20Z M20 39 H44',
    fillPath: 'M20 39 L28 27 L34 35 L37 32 L44 39Z M35 25 a2.7 2.7 0 1 0 5.4 0 a2.7 2.7 0 1 0 -5.4 0Z',
  },
};
