import { useUserScope } from '../store/SessionContext';
import type { ApiClient } from './apiClient';

/** Returns the client of the current session; it is anonymous while signed out. */
export function useApi(): ApiClient {
  return useUserScope().api;
}
