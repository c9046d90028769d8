const MAX_MESSAGE_LENGTH = 1000;

/** Applied in order. Over-redaction is acceptable: the stack identifies the failure. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\S+(@|%40)\S*/g, '[email]'],
  [/Bearer\s+\S+/gi, '[token]'],
  // Session tokens, UUIDs, encoded polylines and file URIs.
  [/\S{32,}/g, '[data]'],
  [/-?\d+\.\d+/g, '[number]'],
  [/\b\d{3} ?\d{3}\b/g, '[code]'],
];

const STACK_FRAME_PATTERN = /^\s+at /;

/** Returns a copy of `error` whose message holds no position, token, sign-in code or e-mail address. */
export function scrubError(error: unknown): Error {
  const original = error instanceof Error ? error : new Error(String(error));
  const message = REDACTIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    original.message.slice(0, MAX_MESSAGE_LENGTH),
  );
  // `stack` repeats the message, so only its frames are kept.
  const frames = (original.stack ?? '')
    .replace(original.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  return Object.assign(new Error(message), {
    name: original.name,
    stack: [`${original.name}: ${message}`, ...frames].join('\n'),
  });
}
