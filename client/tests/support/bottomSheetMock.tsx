import { Portal, PortalProvider } from '@gorhom/portal';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

export const { BottomSheetBackdrop, BottomSheetScrollView } = libraryMock;

export const BottomSheetModalProvider = PortalProvider;

/** The library's mock renders a sheet inside its screen. The real one renders it at the provider. */
export class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}
