import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';

// With FlashList's default, a row added at the top, or a new search result, stays scrolled out of view.
const MAINTAIN_POSITION = { disabled: true };
const DRAW_DISTANCE = 250;

/**
 * A layout event can arrive after its cell was recycled or unmounted, and FlashList's `onLayout` throws if its
 * index is no longer in `data`. This cell passes the event to its current `onLayout` only.
 */
function ListCell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
}

/** Returns `value` as of the last commit. A new value follows in a synchronous render, before the next paint. */
function useCommittedValue(value) {
  const [committedValue, setCommittedValue] = useState(() => value);
  useLayoutEffect(() => setCommittedValue(() => value), [value]);
  return committedValue;
}

/** A virtualized list with the page margins, for a Screen with `isScrollable={false}`. */
export function ScreenList({ data, renderItem, ...listProps }) {
  // FlashList resizes its layout table while it renders. If React interrupts a deferred render, the table no longer
  // matches the mounted cells and FlashList throws, so it receives committed `data` only.
  const committedData = useCommittedValue(data);
  const committedRenderItem = useCommittedValue(renderItem);
  return (
    <FlashList
      data={committedData}
      renderItem={committedRenderItem}
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg, paddingTop: SPACING.sm } });
