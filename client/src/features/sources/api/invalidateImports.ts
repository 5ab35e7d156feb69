import type { QueryClient } from '@tanstack/react-query';

import { invalidateTopics } from '../../../api/topics';

/** Refetches everything that importing or deleting rides changes. */
export function invalidateImports(queryClient: QueryClient): Promise<void> {
  return invalidateTopics(queryClient, ['imports', 'rides', 'territory']);
}
