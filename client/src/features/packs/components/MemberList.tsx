import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Pack, PackMember } from '../../../api/schema';
import { invalidateTopics } from '../../../api/topics';
import { ListGroupItem } from '../../../components/ListGroupItem';
import { NextPageIndicator } from '../../../components/NextPageIndicator';
import { QueryFallback } from '../../../components/QueryFallback';
import { RefetchError } from '../../../components/RefetchError';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { usePackMembers } from '../api/usePackMembers';
import { MemberRemovalDialog } from './MemberRemovalDialog';
import { MemberRow } from './MemberRow';

/** `children` scroll with the list, above the members. */
export function MemberList({ pack, children }: { pack: Pack; children: ReactNode }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const members = usePackMembers(pack.id);
  const refreshPack = () => invalidateTopics(queryClient, ['packs', 'territory']);
  const refreshControl = useRefreshControl(refreshPack);
  const [memberToRemove, setMemberToRemove] = useState<PackMember>();

  return (
    <>
      <FlatList
        data={members.items}
        keyExtractor={(member) => member.id}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={members.items.length}>
            <MemberRow pack={pack} member={item} onRemove={() => setMemberToRemove(item)} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            {members.data && <RefetchError query={{ ...members, refetch: refreshPack }} />}
            {children}
            <SectionHeader title={t('packs.members.title')} detail={t('packs.members.metric')} />
          </View>
        }
        ListEmptyComponent={
          <QueryFallback isInline query={members} errorTitle={t('packs.members.loadFailed')}>
            <Skeleton className="h-40" />
          </QueryFallback>
        }
        ListFooterComponent={<NextPageIndicator query={members} />}
        // Android would detach the header's map once it scrolls out of view, which resets its overlays.
        removeClippedSubviews={false}
        contentContainerClassName="px-4 pb-4"
        refreshControl={refreshControl}
        onEndReached={members.loadMore}
      />
      {memberToRemove && (
        <MemberRemovalDialog
          pack={pack}
          member={memberToRemove}
          onClose={() => setMemberToRemove(undefined)}
        />
      )}
    </>
  );
}
