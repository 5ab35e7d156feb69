import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LinkableSource } from '../../../api/schema';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { RadioRow } from '../../../components/RadioRow';
import { useToast } from '../../../components/Toast';
import { useUnlinkSource } from '../api/useUnlinkSource';
import { getSourceName } from '../core/sourceNames';

const CHOICES = ['keep', 'delete'] as const;

export function UnlinkDialog({ source, onClose }: { source: LinkableSource; onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const unlinkSource = useUnlinkSource(source);
  const [selectedChoice, setSelectedChoice] = useState<(typeof CHOICES)[number]>('keep');
  const name = getSourceName(source);

  function handleSuccess() {
    onClose();
    showToast({ message: t('sources.unlink.success', { name }) });
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('sources.unlink.title', { name })}
      message={t('sources.unlink.message')}
      leading={<IconTile icon={Unlink} tone="danger" />}
      confirmLabel={t(`sources.unlink.${selectedChoice}.confirm`)}
      isLoading={unlinkSource.isPending}
      error={unlinkSource.error}
      onConfirm={() =>
        unlinkSource.mutate({ deleteRides: selectedChoice === 'delete' }, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('sources.unlink.message')}>
        <ListGroup>
          {CHOICES.map((choice) => (
            <RadioRow
              key={choice}
              title={t(`sources.unlink.${choice}.title`)}
              subtitle={t(`sources.unlink.${choice}.description`)}
              isSelected={choice === selectedChoice}
              onPress={() => setSelectedChoice(choice)}
            />
          ))}
        </ListGroup>
      </View>
    </ConfirmDialog>
  );
}
