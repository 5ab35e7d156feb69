import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/Toast';
import type { MapViewHandle } from '../../../ports/mapView';
import { usePorts } from '../../../ports/PortsContext';

const IMAGE_SIZE_PX = 1080;

type Destination = 'photos' | 'shareSheet';

/** Captures the map behind `mapRef`, and sends the image to the photo library or the share sheet. */
export function useImageExport(mapRef: RefObject<MapViewHandle | null>) {
  const { t } = useTranslation();
  const { photoLibrary, sharing, crashReporter } = usePorts();
  const showToast = useToast();

  const {
    mutate,
    data: result,
    variables,
    isPending,
  } = useMutation({
    mutationFn: async (destination: Destination) => {
      if (!mapRef.current) throw new Error('export image: the map is not mounted');
      const uri = await mapRef.current.captureImage(IMAGE_SIZE_PX);
      return destination === 'photos' ? photoLibrary.saveImage(uri) : sharing.shareImage(uri);
    },
    onSuccess: (outcome) => {
      if (outcome !== 'saved') return;
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({ message: t('export.saved') });
    },
    onError: (error) => {
      crashReporter.recordError(error);
      showToast({ tone: 'danger', message: t('export.failed') });
    },
  });

  return {
    exportImage: mutate,
    pendingDestination: isPending ? variables : undefined,
    isPhotosDenied: result === 'denied',
  };
}
