import { useIsFocused } from 'expo-router';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import type { CellEntry } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { QueryFallback } from '../../../components/QueryFallback';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useCellMap } from '../api/useCellMap';
import { useCellRanking } from '../api/useCellRanking';
import type { Scope } from '../hooks/useScopes';
import { CellStandings, CellStandingsSkeleton } from './CellStandings';

interface CellSheetProps {
  /** Undefined closes the sheet. */
  cellId: string | undefined;
  scope: Scope;
  onLayout: ViewProps['onLayout'];
  onClose: () => void;
}

export function CellSheet({ cellId, ...props }: CellSheetProps) {
  const { t } = useTranslation();
  // A sheet renders above every screen, so it must not stay when another one opens.
  const isFocused = useIsFocused();
  if (!cellId) return null;
  return (
    <Sheet
      isOpen={isFocused}
      isTitleHidden
      hasBackdrop={false}
      title={t('map.cell.title', { cellId })}
      onClose={props.onClose}
    >
      <CellDetails cellId={cellId} {...props} />
    </Sheet>
  );
}

function CellDetails({ cellId, scope, onLayout, onClose }: CellSheetProps & { cellId: string }) {
  const { t } = useTranslation();
  const { data: ranking, ...query } = useCellRanking(cellId, scope.value);
  // The map's own data names the owner at once, and also offline.
  const mapOwner = useCellMap(scope.value, 'week').data?.owners.find((owner) =>
    owner.cellIds.includes(cellId),
  );

  return (
    <View className="gap-3" onLayout={onLayout}>
      <View className="-mr-2.5 flex-row items-center">
        <CellTitle cellId={cellId} scope={scope} owner={ranking ? ranking.owner : mapOwner} />
        <IconButton icon={X} tone="muted" label={t('common.close')} onPress={onClose} />
      </View>
      {ranking ? (
        <CellStandings ranking={ranking} scope={scope} />
      ) : (
        <QueryFallback isInline query={query} errorTitle={t('map.cell.loadFailed')}>
          <CellStandingsSkeleton />
        </QueryFallback>
      )}
    </View>
  );
}

interface CellTitleProps {
  cellId: string;
  scope: Scope;
  /** Null when the cell has no owner; undefined when that is not known. */
  owner: Pick<CellEntry, 'id' | 'displayName' | 'color'> | null | undefined;
}

function CellTitle({ cellId, scope, owner }: CellTitleProps) {
  const { t } = useTranslation();

  function describeOwner() {
    if (owner === undefined) return t('map.cell.unknownOwner');
    if (owner === null) return t('map.cell.unowned');
    if (owner.id === scope.id && !scope.isPack) return t('map.cell.ownedByViewer');
    return t('map.cell.ownedByOther', { name: owner.displayName ?? scope.anonymizedName });
  }

  return (
    <View className="flex-1 flex-row items-center gap-3">
      {owner ? (
        <Avatar name={owner.displayName} color={owner.color} size={44} />
      ) : (
        <IconTile icon={SquareDashed} />
      )}
      <View className="flex-1">
        <Text role="heading" variant="subheading">
          {describeOwner()}
        </Text>
        <Text selectable variant="caption" tone="muted">
          {cellId}
        </Text>
      </View>
    </View>
  );
}
