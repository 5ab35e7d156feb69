import { captureScreen } from '../support/captureScreen';
import { waitForMap } from '../support/map';
import { SHORT_ROUTE } from '../support/routes';
import { expect, test } from '../support/test';

const BANNER_DURATION_MS = 8000;

test.use({ isSeeded: false });

test('the banner for a taken cell', async ({ createUser, openApp, user }) => {
  const rival = await createUser({ displayName: 'Wilhelmine von Weißensee', color: '#2563eb' });
  await user.uploadRide(SHORT_ROUTE);
  await rival.uploadRide(SHORT_ROUTE);
  const page = await openApp(user);
  await waitForMap(page);
  // Four captures take longer than the banner stays.
  await page.evaluate((durationMs) => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (setTimer, _, [callback, delayMs, ...rest]) =>
        delayMs === durationMs ? 0 : setTimer(callback, delayMs, ...rest),
    });
  }, BANNER_DURATION_MS);

  await rival.uploadRide(SHORT_ROUTE);

  await expect(page.getByText('Your cell was taken')).toBeVisible();
  await captureScreen(page, 'notifications/banner');
});
