import { createStore } from 'zustand';

import type { SystemUiEvent } from '../fakes/systemUi';

export const devMessageStore = createStore<{ message: string | null }>(() => ({ message: null }));

export function showDevMessage(message: string | null): void {
  devMessageStore.setState({ message });
}

export function presentSystemUi(event: SystemUiEvent): void {
  if (event.type === 'message') return showDevMessage(event.text);

  const link = document.createElement('a');
  link.href = event.uri;
  link.download = event.name;
  link.click();
}
