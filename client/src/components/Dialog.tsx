import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCanPresentModal } from './ModalQueue';
import { Text } from './Text';

export interface DialogProps {
  isOpen: boolean;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  title: string;
  message?: string;
  /** An `Avatar`, `IconTile` or `Illustration` above the title. */
  leading?: ReactNode;
  children?: ReactNode;
  /** Buttons, which stay visible while long content scrolls. */
  footer: ReactNode;
}

export function Dialog({ isOpen, ...dialogProps }: DialogProps) {
  return isOpen ? <OpenDialog {...dialogProps} /> : null;
}

function OpenDialog({ onClose, title, message, leading, children, footer }: Omit<DialogProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const canPresent = useCanPresentModal();
  return (
    <Modal
      visible={canPresent}
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        className="flex-1 items-center justify-center bg-scrim/70 px-5"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          className="my-4 w-full max-w-[400px] shrink overflow-hidden rounded-sheet border border-border bg-surface outline-none"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 p-5">
            {leading}
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
            {children}
          </ScrollView>
          <View className="gap-1 px-5 pb-4">{footer}</View>
        </View>
      </View>
    </Modal>
  );
}
