import { expect, test } from 'vitest';
import { scrubError } from './scrub-error';

test.each([
  ['an e-mail address', 'No account for mara@example.org', 'No account for [email]'],
  ['a bearer token', 'Rejected Bearer abc.123', 'Rejected [token]'],
  ['a bare token', 'Bad session kP3x9_Qw-7ZtLm2VbN8cR5yHd1JfGs0AeUoXi4TqWnE', 'Bad session [data]'],
  ['a position', 'Bad point 46.50123, -11.80456', 'Bad point [number], [number]'],
  ['an encoded route', 'Bad route _p~iF~ps|U_ulLnnqC_mqNvxqB_ulLnnqC', 'Bad route [data]'],
  ['a sign-in code', 'Code 123456 or 654 321 expired', 'Code [code] or [code] expired'],
])('removes %s from the message', (_description, message, expectedMessage) => {
  expect(scrubError(new Error(message)).message).toBe(expectedMessage);
});

test('removes the original message from the stack', () => {
  expect(scrubError(new Error('Failed\n  at 46.50123')).stack).not.toContain('46.50123');
});

test('keeps the error name and the stack frames', () => {
  const error = new TypeError('Request failed with status 503');
  expect(scrubError(error).stack).toBe(error.stack);
});

test('drops properties attached to the error', () => {
  const error = Object.assign(new Error('Timeout'), { config: { token: 'secret' } });
  expect(scrubError(error)).not.toHaveProperty('config');
});

test('converts a thrown string', () => {
  expect(scrubError('mara@example.org').message).toBe('[email]');
});
