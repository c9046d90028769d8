/** The Bendline mark on a 100 by 100 grid: a route whose two hairpins form a B. The app icons use it too. */
export const BRAND_MARK = {
  path: 'M29 60 V21 H53 C74 21 74 48 53 48 H47 H56 C80 48 80 79 56 79 H47',
  strokeWidth: 11,
  endPoint: { cx: 29, cy: 79, r: 7.5 },
};
