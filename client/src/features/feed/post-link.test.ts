import { expect, test } from 'vitest';
import { buildPostLink, parsePostLink } from './post-link';

const POST_ID = '0b9d6c1e-5f0a-4c55-9a51-2f6f5d0c7e11';

test.each([buildPostLink(POST_ID), `bendline:///post/${POST_ID}/`, `bendline://post/${POST_ID}?source=chat`])(
  'parsePostLink reads the id from %s',
  (url) => expect(parsePostLink(url)).toBe(POST_ID),
);

test.each([null, 'bendline://', 'bendline://post/../settings', `bendline://ride/${POST_ID}`])(
  'parsePostLink returns null for %s',
  (url) => expect(parsePostLink(url)).toBeNull(),
);
