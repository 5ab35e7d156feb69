import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Longer than the debounce of a field that queries the server. */
const TYPING_PAUSE_MS = 300;

/** Presses a control and waits for the requests and renders that follow. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Replaces a field's text and waits for the requests and renders that follow. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(TYPING_PAUSE_MS);
}
