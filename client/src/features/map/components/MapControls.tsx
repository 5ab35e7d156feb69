import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface MapControlsProps {
  header: ReactNode;
  buttons?: ReactNode;
  card: ReactNode;
  onHeaderLayout: ViewProps['onLayout'];
  onCardLayout: ViewProps['onLayout'];
}

/** Lays controls over a full-screen map, and lets touches between them through. */
export function MapControls({ header, buttons, card, onHeaderLayout, onCardLayout }: MapControlsProps) {
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="box-none" className="flex-1 px-4">
      <View pointerEvents="box-none" style={{ paddingTop: insets.top }} onLayout={onHeaderLayout}>
        {header}
      </View>
      {/* The strip under the buttons is kept free for the provider's logo and legal link. */}
      <View
        pointerEvents="box-none"
        className="flex-1 flex-wrap-reverse content-start justify-end gap-2 pb-8"
      >
        {buttons}
      </View>
      <View className="max-h-[45%]" style={{ paddingBottom: insets.bottom }} onLayout={onCardLayout}>
        <View className="mb-3 shrink rounded-card bg-surface shadow-md">
          <ScrollView alwaysBounceVertical={false} className="rounded-card">
            {card}
          </ScrollView>
        </View>
      </View>
    </View>
  );
}
