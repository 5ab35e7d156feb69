import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Buttons pinned to the bottom, above the keyboard when it is open. */
  footer?: ReactNode;
  /** Set to false when the content scrolls itself, as a FlatList does. It then gets no margins. */
  isScrollable?: boolean;
  /** Room kept under the focused field's caret; by default enough for an error message. */
  fieldClearance?: number;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  fieldClearance = 64,
  refreshControl,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + fieldClearance}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
          refreshControl={refreshControl}
        >
          <View className="grow gap-3 px-4 pb-4 pt-2">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-1 bg-background px-4 py-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
