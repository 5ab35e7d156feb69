import { screen } from '@testing-library/react-native';

import { buildProfile } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';
import { buildWeeks } from './buildWeeks';

function renderAfterReset() {
  const profile = buildProfile({ lastRecapWeekKey: '2025-W17' });
  return renderApp({
    routes: {
      'GET /me': profile,
      'PATCH /me': ({ body }) => Object.assign(profile, body),
      'GET /me/weeks': { items: buildWeeks([0, 24, 20]) },
    },
  });
}

test("the first open after a reset shows last week's result", async () => {
  await renderAfterReset();

  expect(screen.getByLabelText('Your week is in')).toHaveTextContent(
    /24.*28 Apr – 4 May.*Up 4 on the week before/,
  );
});

test('a dismissed recap stays dismissed after a restart', async () => {
  const { restart } = await renderAfterReset();
  await pressControl('Start the new week');
  await restart();

  expect(screen.queryByText('Your week is in')).toBeNull();
});

test("the recap opens last week's squares", async () => {
  await renderAfterReset();
  await pressControl("See last week's squares");

  expect(screen).toHavePathname('/week/2025-W18');
});
