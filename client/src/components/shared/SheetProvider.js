import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

export const RegisterOpenSheetContext = createContext(null);

/** Hosts every `Sheet`, and hides the screens from screen readers while one is open. */
export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterOpenSheetContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterOpenSheetContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
