import type { InfiniteData } from '@tanstack/react-query';

/** Refetching or persisting a list handles every loaded page, so each is limited to this many. */
const MAX_PAGE_COUNT = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function isWithinPageLimit(data: unknown): boolean {
  return !isInfiniteData(data) || data.pages.length <= MAX_PAGE_COUNT;
}

/** Returns `data` itself unless it is a paged list. */
export function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
}
