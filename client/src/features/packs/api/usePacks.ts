import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { Pack } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { useHasWeekEnded } from '../../../hooks/useCurrentWeekData';
import { useViewerId } from '../../../store/SessionContext';
import type { QueuedEdit } from '../../offline/core/edit';
import { useEditOverlay } from '../../offline/hooks/useEditOverlay';
import { applyPackEdit } from '../core/applyPackEdit';

const clearWeeklyFigures = (pack: Pack): Pack => ({ ...pack, ownedCellCount: 0, rank: undefined });

/** Returns the viewer's packs with pending edits applied, and without the figures of a week that has ended. */
export function usePacks() {
  const api = useApi();
  const viewerId = useViewerId();
  const query = useQuery({ queryKey: ['packs'], queryFn: ({ signal }) => api.get('/packs', { signal }) });
  const hasWeekEnded = useHasWeekEnded(query, query.data?.[0]?.resetsAt);
  const applyEdit = useCallback(
    (packs: Pack[], edit: QueuedEdit) => applyPackEdit(packs, edit, viewerId),
    [viewerId],
  );
  const packs = useEditOverlay(query, applyEdit);
  const data = useMemo(() => (hasWeekEnded ? packs?.map(clearWeeklyFigures) : packs), [hasWeekEnded, packs]);
  return { ...query, data };
}
