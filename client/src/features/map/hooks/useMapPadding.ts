import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** The camera moves to a cell before its sheet has been measured. */
const TYPICAL_SHEET_HEIGHT = 300;
/** Google Maps throws when the padding leaves no room to fit bounds. */
const MAX_PADDING_RATIO = 0.75;

function useMeasuredHeight(initialHeight: number) {
  const [height, setHeight] = useState(initialHeight);
  // A hidden screen measures 0, which would misplace the camera when the screen returns.
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setHeight(Math.round(nativeEvent.layout.height) || height);
  return [height, onLayout] as const;
}

/** Measures the controls on a map, so that neither its camera nor the provider's logo ends up under them. */
export function useMapPadding(isSheetOpen = false) {
  const { height: windowHeight } = useWindowDimensions();
  const [top, onHeaderLayout] = useMeasuredHeight(0);
  const [cardHeight, onCardLayout] = useMeasuredHeight(0);
  const [sheetHeight, onSheetLayout] = useMeasuredHeight(TYPICAL_SHEET_HEIGHT);
  const coveredHeight = Math.max(cardHeight, isSheetOpen ? sheetHeight : 0);
  const bottom = Math.min(coveredHeight, Math.round(windowHeight * MAX_PADDING_RATIO) - top);
  return { padding: { top, bottom }, onHeaderLayout, onCardLayout, onSheetLayout };
}
