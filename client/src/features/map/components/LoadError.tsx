import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../../api/useErrorMessage';
import { ErrorState } from '../../../components/ErrorState';

interface LoadErrorProps {
  error: unknown;
  onRetry: () => unknown;
  isInline?: boolean;
}

export function LoadError({ error, onRetry, isInline }: LoadErrorProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <ErrorState
      isInline={isInline}
      title={t('map.loadFailed')}
      message={getErrorMessage(error)}
      onRetry={onRetry}
    />
  );
}
