import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { MapViewHandle } from '../../../ports/mapView';
import { usePorts } from '../../../ports/PortsContext';
import { useIsNarrowWindow } from '../../map/hooks/useIsNarrowWindow';
import { useImageExport } from '../hooks/useImageExport';

interface ExportActionsProps {
  mapRef: RefObject<MapViewHandle | null>;
  isReady: boolean;
}

export function ExportActions({ mapRef, isReady }: ExportActionsProps) {
  const { t } = useTranslation();
  const { exportImage, pendingDestination, isPhotosDenied } = useImageExport(mapRef);
  const hasIcons = !useIsNarrowWindow();
  const isDisabled = !isReady || pendingDestination !== undefined;
  return (
    <View className="gap-3">
      {isPhotosDenied && <PhotosDeniedNotice />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="grow"
          icon={hasIcons ? Download : undefined}
          label={t('export.save')}
          isDisabled={isDisabled}
          isLoading={pendingDestination === 'photos'}
          onPress={() => exportImage('photos')}
        />
        <Button
          className="grow-[6]"
          icon={hasIcons ? Share : undefined}
          label={t('export.share')}
          isDisabled={isDisabled}
          isLoading={pendingDestination === 'shareSheet'}
          onPress={() => exportImage('shareSheet')}
        />
      </View>
    </View>
  );
}

function PhotosDeniedNotice() {
  const { t } = useTranslation();
  const { systemSettings } = usePorts();
  useAnnouncement(t('export.photosDenied.title'));
  return (
    <Notice
      tone="danger"
      title={t('export.photosDenied.title')}
      message={t('export.photosDenied.message')}
      action={{ label: t('common.openSettings'), onPress: () => void systemSettings.open() }}
    />
  );
}
