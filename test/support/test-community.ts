import type { Page } from '@bendline/core/schemas/common';
import type { TestBackend } from './test-backend';
import { createRider } from './test-rider';

export function createRiders(backend: TestBackend, riderCount: number) {
  return Promise.all(Array.from({ length: riderCount }, () => createRider(backend)));
}

/** Follows `nextCursor` to the last page, and returns the items of all pages. */
export async function readAllPages<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
