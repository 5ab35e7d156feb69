import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';

import { useTheme } from '../theme/useTheme';
import { useCanPresentModal } from './ModalQueue';
import { Text } from './Text';

/** A call that finishes sooner shows no overlay, which would only flash. */
const SPINNER_DELAY_MS = 400;

/** Blocks the screen during a slow call. It is a native modal: open no system picker or sheet while it shows. */
export function SpinnerOverlay({ isBusy, label }: { isBusy: boolean; label: string }) {
  return isBusy ? <DelayedSpinner label={label} /> : null;
}

function DelayedSpinner({ label }: { label: string }) {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHasDelayElapsed(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return hasDelayElapsed ? <SpinnerModal label={label} /> : null;
}

function SpinnerModal({ label }: { label: string }) {
  const { colors } = useTheme();
  const canPresent = useCanPresentModal();
  return (
    <Spinner visible={canPresent} overlayColor="transparent" spinnerKey="spinner">
      <View className="flex-1 items-center justify-center bg-scrim/60 p-8">
        <View className="items-center gap-3 rounded-sheet border border-border bg-surface px-8 py-6">
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <Text role="alert" variant="strong" className="text-center">
            {label}
          </Text>
        </View>
      </View>
    </Spinner>
  );
}
