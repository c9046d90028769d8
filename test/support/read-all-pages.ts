import type { Page } from '@bendline/core/schemas/common';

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
