import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

test('the credits name the city data and its licence', async () => {
  await renderApp({ url: '/profile' });
  await pressControl('Credits');

  expect(screen.getByRole('button', { name: 'GeoNames' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'CC BY 4.0' })).toBeOnTheScreen();
});

test('a link that the phone cannot open says so', async () => {
  await renderApp({ url: '/credits' });
  Linking.openURL.mockRejectedValueOnce(new Error('no activity found'));

  await pressControl('GeoNames');

  expect(screen.getByText(/Couldn't open that page/)).toBeOnTheScreen();
});
