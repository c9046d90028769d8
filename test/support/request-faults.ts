import type { Page } from '@playwright/test';

type RequestOutcome = 'continue' | 'abort';

/** Suspends the requests that match `url` until the returned function is called. */
export async function suspendRequests(page: Page, url: string | RegExp) {
  let resolveOutcome: (outcome: RequestOutcome) => void;
  const pendingOutcome = new Promise<RequestOutcome>((resolve) => (resolveOutcome = resolve));
  await page.route(url, async (route) =>
    (await pendingOutcome) === 'abort' ? route.abort() : route.continue(),
  );
  return (outcome: RequestOutcome = 'continue') => resolveOutcome(outcome);
}

/** Lets the next request that matches `url` reach the server, then drops its response. */
export async function dropNextResponse(page: Page, url: string) {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
