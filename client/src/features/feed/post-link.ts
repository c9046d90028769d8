const POST_PATH_PATTERN = /\/post\/([0-9a-f-]{36})\/?(?:[?#]|$)/i;

export function buildPostLink(postId: string): string {
  return `bendline://post/${postId}`;
}

/** Returns the post id in `url`, or null if `url` is not a link to a post. */
export function parsePostLink(url: string | null): string | null {
  return url?.match(POST_PATH_PATTERN)?.[1] ?? null;
}
