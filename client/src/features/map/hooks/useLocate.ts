import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/Toast';
import type { PositionResult } from '../../../ports/location';
import type { Position } from '../../../ports/mapView';
import { usePorts } from '../../../ports/PortsContext';

/** `locate` asks for the permission and the position, and tells the user when either is missing. */
export function useLocate(onFound: (position: Position) => void) {
  const { t } = useTranslation();
  const { location, systemSettings } = usePorts();
  const showToast = useToast();
  const [userPosition, setUserPosition] = useState<Position>();

  function handleResult(result: PositionResult = { status: 'unavailable' }) {
    if (result.status === 'found') {
      const position = { latitude: result.lat, longitude: result.lon };
      setUserPosition(position);
      onFound(position);
      return;
    }
    const settingsAction = { label: t('common.openSettings'), onPress: () => void systemSettings.open() };
    showToast({
      tone: 'warning',
      title: t(`map.location.${result.status}Title`),
      message: t(`map.location.${result.status}`),
      action: result.status === 'denied' ? settingsAction : undefined,
    });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => location.requestPosition(),
    onSettled: (result) => handleResult(result),
  });
  return { locate: () => mutate(), isLocating: isPending, userPosition };
}
