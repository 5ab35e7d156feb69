import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';

const ModalSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders every open sheet above `children`. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [modalSheetCount, setModalSheetCount] = useState(0);
  return (
    <ModalSheetCountContext value={setModalSheetCount}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent every screen each time its accessibility changes. */}
        <View
          collapsable={false}
          importantForAccessibility={modalSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </ModalSheetCountContext>
  );
}

/** Android has no `accessibilityViewIsModal`, so a modal sheet has to hide the screens behind it. */
export function useHideScreensFromTalkBack(isModal: boolean): void {
  const setModalSheetCount = useRequiredContext(ModalSheetCountContext, 'ModalSheetCountContext');
  useEffect(() => {
    if (!isModal) return;
    setModalSheetCount((count) => count + 1);
    return () => setModalSheetCount((count) => count - 1);
  }, [isModal, setModalSheetCount]);
}
