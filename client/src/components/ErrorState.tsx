import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/useErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  /** What happened. */
  title: string;
  /** Its message says what to do. */
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  /** Shows a notice that fits above cached content or in a sheet, instead of filling the screen. */
  isInline?: boolean;
}

export function ErrorState({ title, error, onRetry, isRetrying, isInline }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  useAnnouncement(title);
  if (isInline) {
    return (
      <Notice
        tone="danger"
        title={title}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <EmptyState illustration="error" title={title} message={message}>
      <Button
        variant="secondary"
        icon={RotateCw}
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
