const { Portal, PortalProvider } = require('@gorhom/portal');
const libraryMock = require('@gorhom/bottom-sheet/mock');

/** The library's mock renders a sheet inside its screen. The real one renders it at the provider. */
class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

module.exports = {
  __esModule: true,
  ...libraryMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
