const libraryMock = require("@gorhom/bottom-sheet/mock");
const { Portal, PortalProvider } = require("@gorhom/portal");
const { useImperativeHandle, useRef, useState } = require("react");

function BottomSheet({ handleComponent: Handle, footerComponent: Footer, children }) {
  return (
    <>
      {Handle && <Handle />}
      {children}
      {Footer && <Footer />}
    </>
  );
}

// The library's mock always renders a modal's content, so tests could not tell open from closed.
function BottomSheetModal({ ref, onDismiss, ...props }) {
  const [isPresented, setIsPresented] = useState(false);
  const isPresentedRef = useRef(false);

  function present() {
    isPresentedRef.current = true;
    setIsPresented(true);
  }

  function dismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      setIsPresented(false);
      onDismiss?.();
    }
  }

  useImperativeHandle(ref, () => ({ present, dismiss, close: dismiss }));

  if (!isPresented) {
    return null;
  }
  // Like the real modal, it renders at the provider, outside the contexts of its parent.
  return (
    <Portal>
      <BottomSheet {...props} />
    </Portal>
  );
}

module.exports = {
  ...libraryMock,
  __esModule: true,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  BottomSheetFooter: ({ children }) => children,
};
