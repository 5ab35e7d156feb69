import MapIcon from 'lucide-react-native/icons/map';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pack } from '../../../api/schema';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useCellMap } from '../../map/api/useCellMap';
import { TerritoryMap } from '../../map/components/TerritoryMap';
import { getOwnedCellIds } from '../../map/core/layers';
import { openMap } from '../../map/openMap';

export function PackMapCard({ pack }: { pack: Pack }) {
  const { t } = useTranslation();
  const cellMap = useCellMap(pack.id, 'week').data;
  const cellIds = useMemo(() => cellMap && getOwnedCellIds(cellMap, pack.id), [cellMap, pack.id]);

  return (
    <Card isFlush>
      <View className="h-44">
        <TerritoryMap
          accessibilityLabel={t('packs.detail.mapLabel', { name: pack.name })}
          cellIds={cellIds}
          color={pack.color}
        />
      </View>
      <View className="px-4">
        <ListRow
          icon={MapIcon}
          title={t('packs.detail.openMap')}
          onPress={() => openMap({ scope: pack.id, mode: 'week' })}
        />
      </View>
    </Card>
  );
}
