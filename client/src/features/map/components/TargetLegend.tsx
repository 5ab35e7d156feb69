import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useTargets } from '../api/useTargets';
import type { Scope } from '../hooks/useScopes';
import { CellSectionTitle } from './CellSectionTitle';

export function TargetLegend({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const { data: targets, error, refetch } = useTargets(scope.value);
  return (
    <ListGroup>
      <View className="gap-2 py-3">
        {error && !targets ? (
          <ErrorState isInline title={t('map.loadFailed')} error={error} onRetry={refetch} />
        ) : (
          <>
            <CellSectionTitle
              kind="withinReach"
              color={scope.color}
              cellCount={targets?.withinReachCellIds.length}
            />
            <CellSectionTitle kind="atRisk" color={scope.color} cellCount={targets?.atRiskCellIds.length} />
          </>
        )}
      </View>
      <ListRow
        icon={List}
        title={t('map.actions.listCells')}
        onPress={() => router.navigate({ pathname: '/targets', params: { scope: scope.value } })}
      />
    </ListGroup>
  );
}
