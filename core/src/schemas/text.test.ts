import { expect, test } from 'vitest';
import { profileInputSchema } from './user';

const { displayName, homeRegion, bio } = profileInputSchema.shape;

test('a name of invisible characters counts as missing', () => {
  expect(displayName.safeParse('\u200b \u3164').error.issues).toMatchObject([
    { message: 'Name is required.' },
  ]);
});

test('an optional line of invisible characters is null', () => {
  expect(homeRegion.parse('\u200b')).toBeNull();
});

test('line breaks in a name become a space', () => {
  expect(displayName.parse('Mara\r\nLind')).toBe('Mara Lind');
});

test('a name keeps the joiner inside an emoji', () => {
  expect(displayName.parse('👩\u200d🔧')).toBe('👩\u200d🔧');
});

test('a bio keeps its line breaks', () => {
  expect(bio.parse('Rides\nand coffee')).toBe('Rides\nand coffee');
});
