import { createContext, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { Notice, type NoticeProps } from './Notice';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

type ToastOptions = NoticeProps & { message: string };

const ToastContext = createContext<((toast: ToastOptions) => void) | null>(null);

/** Returns `showToast`, whose identity is stable. A new toast replaces the one on screen. */
export function useToast() {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({ tone = 'accent', action, onClose, ...content }: ToastOptions & { onClose: () => void }) {
  const insets = useSafeAreaInsets();
  useAnnouncement([content.title, content.message].filter(Boolean).join('. '));

  function handleAction() {
    onClose();
    action?.onPress();
  }

  return (
    <View
      role="alert"
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute inset-x-4 mt-14"
      style={{ top: insets.top }}
    >
      <Animated.View entering={FadeInUp.duration(200)}>
        <View className="rounded-control bg-surface shadow-lg">
          <Notice
            {...content}
            tone={tone}
            action={action && { label: action.label, onPress: handleAction }}
          />
        </View>
      </Animated.View>
    </View>
  );
}
