import type { Page } from '@playwright/test';

import { clickButton } from '../support/clickButton';
import { buildGpxFile, type Waypoint } from '../support/gpx';
import { buildLoopRoute } from '../support/routes';
import { signUp } from '../support/signIn';
import { chooseFiles } from '../support/sources';
import { expect, test } from '../support/test';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const getFigure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** Starts on Connect Sources and ends on the Map, with the ride result open. */
async function importRide(page: Page, waypoints: Waypoint[], startedAt: string) {
  await clickButton(page, 'Import files');
  await chooseFiles(page, [buildGpxFile(waypoints, { startedAt: new Date(startedAt) })]);
  await clickButton(page, 'Show on the map');
}

test('two new riders play a week, from sign-up to the recap', async ({ openApp, server }) => {
  test.slow();
  const mara = await openApp(null);
  const jonas = await openApp(null);

  await test.step('Mara rides a ring', async () => {
    await signUp(mara, server, 'Mara');
    await importRide(mara, buildLoopRoute(3), '2025-05-06T07:00:00Z');
    await expect(mara.getByText('16 squares taken')).toBeVisible();
    await clickButton(mara, 'Done');
    await expect(getFigure(mara, '16 squares owned')).toBeVisible();
  });

  await test.step('Jonas takes two of her squares', async () => {
    await signUp(jonas, server, 'Jonas', 'Orange');
    const shuttleRoute = ['33U-391-5817', '33U-390-5817', '33U-391-5817', '33U-390-5817'];
    await importRide(jonas, shuttleRoute, '2025-05-07T07:00:00Z');
    await clickButton(jonas, 'Done');
    await expect(getFigure(mara, '14 squares owned')).toBeVisible();
  });

  await test.step('they form a pack', async () => {
    await openTab(mara, 'Packs');
    await clickButton(mara, 'Create a pack');
    await mara.getByLabel('Pack name').fill('Canal Crew');
    await clickButton(mara, 'Create pack');
    const inviteCode = await mara.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();

    await openTab(jonas, 'Packs');
    await clickButton(jonas, 'Join with a code');
    await jonas.getByLabel('Invite code').fill(inviteCode);
    await clickButton(jonas, 'Continue');
    await clickButton(jonas, 'Join pack');
    await expect(mara.getByRole('button', { name: 'Remove Jonas' })).toBeVisible();
  });

  await test.step('the leaderboard ranks both', async () => {
    await clickButton(jonas, 'Back');
    await openTab(jonas, 'Leaderboards');
    await expect(jonas.getByText('13 squares to overtake Mara')).toBeVisible();
  });

  await test.step('Monday brings the recap and an empty board', async () => {
    await server.setClock(new Date('2025-05-12T06:00:00Z'));
    await expect(mara.getByLabel('Your week is in')).toContainText('14');
    await clickButton(jonas, 'Start the new week');
    await expect(jonas.getByText('No riders here yet this week.')).toBeVisible();
  });
});
