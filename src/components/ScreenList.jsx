import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';

// With FlashList's default, a row added at the top, or a new search result, stays scrolled out of view.
const MAINTAIN_POSITION = { disabled: true };
const DRAW_DISTANCE = 250;

/** A virtualized list with the page margins, for a Screen with `isScrollable={false}`. */
export function ScreenList(props) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg, paddingTop: SPACING.sm } });
