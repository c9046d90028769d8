import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/bendline',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Bendline <hello@example.com>',
  MEDIA_DIR: '/var/lib/bendline',
};

test('defaults to loopback with no trusted proxy', () => {
  expect(parseSettings(REQUIRED_VARIABLES)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXY_COUNT: 0,
  });
});

test('treats an empty variable as unset', () => {
  expect(parseSettings({ ...REQUIRED_VARIABLES, PORT: '', OPERATOR_EMAIL: '' }).PORT).toBe(3000);
});

test.each([
  ['DATABASE_URL', 'mysql://user:password@host', 'must be a postgres:// URL'],
  ['SMTP_URL', 'https://mail.example.com', 'must be an smtp:// or smtps:// URL'],
  ['SMTP_URL', 'smtp://', 'must be an smtp:// or smtps:// URL'],
  ['MAIL_FROM', 'Bendline', 'must be an e-mail address'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  ['MEDIA_DIR', undefined, 'is not set'],
])('names %s for the value %s', (name, value, problem) => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    new Error(`${name} ${problem}`),
  );
});
