import { expect, test } from 'vitest';
import { findLocationProblem } from './location-problem';

const FULL_ACCESS = {
  foreground: 'granted',
  background: 'granted',
  isPrecise: true,
  isEnabled: true,
} as const;

test('a denied background permission does not prevent recording', () => {
  expect(findLocationProblem({ ...FULL_ACCESS, background: 'denied' })).toBeNull();
});

test('precision is not judged before the permission has been requested', () => {
  expect(findLocationProblem({ ...FULL_ACCESS, foreground: 'undetermined', isPrecise: false })).toBeNull();
});

test('the location switch takes precedence over the denial that iOS reports with it', () => {
  const problem = findLocationProblem({ ...FULL_ACCESS, foreground: 'denied', isEnabled: false });
  expect(problem?.title).toBe('Location is switched off');
});
