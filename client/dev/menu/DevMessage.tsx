import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '../../src/components/Text';
import { devMessageStore, showDevMessage } from '../browser/presentSystemUi';

const DURATION_MS = 6000;

export function DevMessage() {
  const message = useStore(devMessageStore, (state) => state.message);

  useEffect(() => {
    const timer = setTimeout(() => showDevMessage(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-2 top-2 rounded-control bg-foreground px-3 py-2"
    >
      <Text variant="caption" tone="background">
        {message}
      </Text>
    </View>
  );
}
