import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { UiProvider } from '../../../components/UiProvider';
import { usePorts } from '../../../ports/PortsContext';

/** The root layout exports this, and expo-router shows it in the layout's stead after a render error. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = usePorts();

  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  return (
    <UiProvider>
      <Screen>
        <EmptyState illustration="error" title={t('errors.crash.title')} message={t('errors.crash.message')}>
          <Button label={t('errors.backToMap')} onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </UiProvider>
  );
}
