import { type Href, router } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that goes back, or to `fallbackHref` when a link opened the screen without history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(fallbackHref)),
    [fallbackHref],
  );
}
