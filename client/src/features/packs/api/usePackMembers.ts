import { useCallback } from 'react';

import type { PackMember, PackMemberPage } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { useHasWeekEnded } from '../../../hooks/useCurrentWeekData';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { QueuedEdit } from '../../offline/core/edit';
import { useEditOverlay } from '../../offline/hooks/useEditOverlay';

const getMemberKey = (member: PackMember) => member.id;

/** Returns a pack's members without those whose removal is pending. */
export function usePackMembers(packId: string) {
  const api = useApi();
  const query = usePagedQuery<PackMemberPage>({
    queryKey: ['packs', packId, 'members'],
    fetchPage: (cursor, signal) =>
      api.get('/packs/{packId}/members', { path: { packId }, query: { cursor }, signal }),
    getItemKey: getMemberKey,
  });
  const hasWeekEnded = useHasWeekEnded(query, query.data?.pages[0]?.resetsAt);
  const applyRemoval = useCallback(
    (members: PackMember[], edit: QueuedEdit) =>
      edit.type === 'removePackMember' && edit.packId === packId
        ? members.filter(({ id }) => id !== edit.userId)
        : members,
    [packId],
  );
  const members =
    useEditOverlay({ data: query.items, dataUpdatedAt: query.dataUpdatedAt }, applyRemoval) ?? [];

  return {
    ...query,
    items: hasWeekEnded ? members.map((member) => ({ ...member, traversalCount: 0 })) : members,
  };
}
