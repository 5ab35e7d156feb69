import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/useErrorMessage';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { FieldError } from './FieldError';

interface ConfirmDialogProps extends Omit<DialogProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the confirmed action failed. */
  error?: Error | null;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  error,
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="ghost" label={cancelLabel ?? t('common.cancel')} onPress={dialogProps.onClose} />
    </>
  );
  return (
    <Dialog {...dialogProps} footer={footer}>
      {children}
      {error && <FieldError message={getErrorMessage(error)} />}
    </Dialog>
  );
}
