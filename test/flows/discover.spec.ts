import { expect, test } from '../support/browser-test';
import { getButton, getField } from '../support/page-actions';
import { suspendRequests } from '../support/request-faults';
import { followRider } from '../support/test-posts';
import { createRider } from '../support/test-rider';

test.beforeEach(async ({ phone, backend }) => {
  const jose = await createRider(backend, { displayName: 'José Ortega', handle: 'curvas' });
  const niamh = await createRider(backend, { displayName: 'Niamh Walsh', handle: 'wicklow_gap' });
  await followRider(jose, niamh);
  await phone.openAs(await createRider(backend), '/discover');
});

test('suggestions are ranked by follower count and omit the viewer', async ({ page }) => {
  await expect(page.getByTestId('rider-row')).toHaveText([/Niamh Walsh/, /José Ortega/]);
});

test('search matches a name without its accent, and a handle with @ and capitals', async ({ page }) => {
  await getField(page, 'Search riders').pressSequentially('jose');
  await expect(page.getByTestId('rider-row')).toHaveText([/José Ortega/]);

  await getField(page, 'Search riders').fill('@Wicklow');
  await expect(page.getByTestId('rider-row')).toHaveText([/Niamh Walsh/]);
});

test('a one-character search names the minimum length', async ({ page }) => {
  await getField(page, 'Search riders').fill('j');
  await expect(page.getByText('Type at least 2 characters to search.')).toBeVisible();
});

test('a follow from search results shows in suggestions and on both profiles', async ({ page }) => {
  await getField(page, 'Search riders').fill('jose');
  await expect(page.getByTestId('rider-row')).toHaveCount(1);
  await getButton(page, 'Follow José Ortega').click();

  await getButton(page, 'Clear search').click();
  await expect(page.getByTestId('rider-row')).toHaveCount(2);
  await expect(getButton(page, 'Unfollow José Ortega')).toBeVisible();
  await page.getByRole('link', { name: 'José Ortega' }).click();
  await expect(page.getByRole('link', { name: 'Followers: 1' })).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('link', { name: 'Following: 1' })).toBeVisible();
});

test('a follow shows before the response and rolls back if it fails', async ({ page }) => {
  const settleRequests = await suspendRequests(page, '**/api/follows/*');
  const rows = page.getByTestId('rider-row');

  await getButton(page, 'Follow José Ortega').click();
  await expect(rows).toHaveText([/Niamh/, /José.*1 follower.*Unfollow$/]);

  settleRequests('abort');
  await expect(page.getByText("Can't connect")).toBeVisible();
  await expect(rows).toHaveText([/Niamh/, /José.*0 followers.*Follow$/]);
});
