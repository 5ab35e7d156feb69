import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHideScreensFromTalkBack } from './SheetProvider';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Keeps a strip of the screen behind a tall sheet visible, to tap for closing. */
const TOP_CLEARANCE = 44;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Leaves the title to screen readers, for content with a heading of its own. */
  isTitleHidden?: boolean;
  /** Set to false to keep the screen behind, such as the map, bright and usable. */
  hasBackdrop?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. The content renders at the app's root, outside the screen's contexts. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  isTitleHidden,
  hasBackdrop = true,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  useEffect(() => sheetRef.current?.present(), []);
  useAndroidBack(onClose);
  useHideScreensFromTalkBack(hasBackdrop);
  useAnnouncement(title);

  // An unmounted BottomSheetModal slides out and then reports a dismissal that its owner already knows of.
  const handleDismiss = () => sheetRef.current && onClose();

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      maxDynamicContentSize={height - insets.top - TOP_CLEARANCE}
      containerComponent={hasBackdrop ? ModalContainer : undefined}
      backdropComponent={hasBackdrop ? Backdrop : undefined}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View
          role="dialog"
          aria-label={title}
          // Without a native view, nothing would receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          className="gap-3 px-5 pb-5 pt-1"
        >
          {!isTitleHidden && (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Subscribes once: the latest subscription gets the press first, and must be that of the top sheet. */
function useAndroidBack(onBack: () => void) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function ModalContainer({ children }: { children?: ReactNode }) {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      pointerEvents="none"
      className="rounded-t-sheet border border-b-0 border-border bg-surface"
      style={style}
    />
  );
}

function Handle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-muted/50" />;
}
