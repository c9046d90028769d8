import { expect, test } from 'vitest';
import { endpoints } from './endpoints';

const FALLBACK_MESSAGE = 'The schema gave no message';
const PROBE_VALUES = [
  undefined,
  null,
  true,
  '',
  '!',
  'x'.repeat(5000),
  -1000,
  0.5,
  1e12,
  1e308,
  {},
  [-1],
  Array(20_000).fill(0),
];

const inputFields = Object.entries(endpoints).flatMap(([endpointName, endpoint]) =>
  ['params', 'query', 'body'].flatMap((part) =>
    Object.entries(endpoint[part]?.shape ?? {}).map(([field, schema]) => ({
      name: `${endpointName}.${field}`,
      schema,
    })),
  ),
);

function usesFallbackMessage({ schema }) {
  return PROBE_VALUES.flatMap(
    (value) => schema.safeParse(value, { error: () => FALLBACK_MESSAGE }).error?.issues ?? [],
  ).some((issue) => issue.message === FALLBACK_MESSAGE);
}

test("no input field shows a rider zod's own message", () => {
  expect(inputFields.filter(usesFallbackMessage).map(({ name }) => name)).toEqual([]);
});
