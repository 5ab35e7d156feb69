import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import type { Session } from '../../src/api/schema';
import type { FakeBackend } from './FakeBackend';
import { advanceTime } from './renderApp';

/** Longer than the debounce of a field that queries the server. */
const TYPING_PAUSE_MS = 300;
/** Long enough for one dialog to close and the next to open. */
const DIALOG_TRANSITION_MS = 500;

/** Presses the last match, which is the one in an open dialog, and waits for the result. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function pressAndAwaitDialog(name: string | RegExp): Promise<void> {
  await pressControl(name);
  await advanceTime(DIALOG_TRANSITION_MS);
}

/** Replaces a field's text and waits for the result. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(TYPING_PAUSE_MS);
}

export async function pullToRefresh(): Promise<void> {
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
}

export async function openRoute(url: string): Promise<void> {
  act(() => router.navigate(url));
  await advanceTime();
}

/** Goes from Welcome through the code screen. */
export async function signIn(backend: FakeBackend, session: Session): Promise<void> {
  backend.setRoute('POST /auth/code', undefined);
  backend.setRoute('POST /auth/verify', session);
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'rider@example.com');
  await pressControl('Send me a code');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  await advanceTime();
}

export async function signOut(): Promise<void> {
  await openRoute('/profile');
  await pressControl('Sign out');
  await pressControl('Sign out');
}
