import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetDialogCountContext = createContext(null);

/** Hides `children` from screen readers while a dialog is open. Paper's Dialog does not. */
export function DialogBackground({ children }) {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={dialogCount > 0}
      importantForAccessibility={dialogCount > 0 ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      <SetDialogCountContext value={setDialogCount}>{children}</SetDialogCountContext>
    </View>
  );
}

export function useHiddenBackground() {
  const setDialogCount = useContext(SetDialogCountContext);
  useEffect(() => {
    setDialogCount(count => count + 1);
    return () => setDialogCount(count => count - 1);
  }, [setDialogCount]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
