import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen>
      <EmptyState
        illustration="route"
        title={t('errors.notFound.title')}
        message={t('errors.notFound.message')}
      >
        <Button label={t('errors.backToMap')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
