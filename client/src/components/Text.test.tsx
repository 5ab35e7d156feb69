import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('text has the line height of its variant', () => {
  render(<Text variant="tag">Map</Text>);

  expect(screen.getByText('Map').props.className).toContain('leading-[15px]');
});

test('text that shrinks to fit has no fixed line height', () => {
  render(
    <Text variant="tag" adjustsFontSizeToFit>
      Map
    </Text>,
  );

  expect(screen.getByText('Map').props.className).not.toContain('leading-');
});
