import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Dialog } from './Dialog';
import { Sheet } from './Sheet';
import { SpinnerOverlay } from './SpinnerOverlay';
import { Text } from './Text';
import { UiProvider } from './UiProvider';

function Wrapper({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <UiProvider>{children}</UiProvider>
    </SafeAreaInsetsContext>
  );
}

function TwoDialogs({ isFirstOpen }) {
  return (
    <>
      <Dialog isOpen={isFirstOpen} title="First" footer={null} onClose={jest.fn()} />
      <Dialog isOpen title="Second" footer={null} onClose={jest.fn()} />
    </>
  );
}

function ScreenWithSheet(sheetProps) {
  return (
    <>
      <Text>Screen content</Text>
      <Sheet title="Options" onClose={jest.fn()} {...sheetProps} />
    </>
  );
}

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());

test('a second dialog waits while the first is open', () => {
  render(<TwoDialogs isFirstOpen />, { wrapper: Wrapper });

  expect(screen.getByRole('heading')).toHaveTextContent('First');
});

test('a waiting dialog opens only after the first has been dismissed', async () => {
  render(<TwoDialogs isFirstOpen />, { wrapper: Wrapper });

  screen.rerender(<TwoDialogs isFirstOpen={false} />);
  expect(screen.queryByRole('heading')).toBeNull();

  await advanceTimers(400);
  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

test('the spinner overlay appears after 400 ms', async () => {
  render(<SpinnerOverlay isBusy label="Saving" />, { wrapper: Wrapper });

  await advanceTimers(399);
  expect(screen.queryByText('Saving')).toBeNull();

  await advanceTimers(1);
  expect(screen.getByText('Saving')).toBeOnTheScreen();
});

test("Android's back button closes a sheet instead of the screen", () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet isOpen title="Options" onClose={onClose} />, { wrapper: Wrapper });
  platform.restore();

  const [, handleBackPress] = addListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet with a backdrop hides the screen from screen readers until it closes', () => {
  render(<ScreenWithSheet isOpen />, { wrapper: Wrapper });
  expect(screen.queryByText('Screen content')).toBeNull();

  screen.rerender(<ScreenWithSheet isOpen={false} />);
  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

test('a sheet without a backdrop leaves the screen readable', () => {
  render(<ScreenWithSheet isOpen hasBackdrop={false} />, { wrapper: Wrapper });

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});
