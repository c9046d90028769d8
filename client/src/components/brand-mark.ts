/** The Bendline mark, an S-bend, on a 100 by 100 grid. The app icons are rendered from the same geometry. */
export const BRAND_MARK = {
  path: 'M27 76 H56 C77 76 77 50 56 50 H44 C23 50 23 24 44 24 H57',
  strokeWidth: 11,
  endPoint: { cx: 74, cy: 24, r: 7 },
};
