import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme.js';
import { LayoutContext } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';

const LARGE_TEXT_SCALE = 1.4;

export function LayoutProvider({ children }) {
  // Also re-renders this provider when the font scale changes.
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState(null);
  const fontScale = useServices().display.getFontScale();
  const { width, height } = measuredSize ?? windowSize;

  const layout = useMemo(
    () => ({
      width,
      height,
      contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg,
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_SCALE,
    }),
    [width, height, fontScale],
  );

  return (
    <View style={styles.root} onLayout={event => setMeasuredSize(event.nativeEvent.layout)}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
