import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { RADII, SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLayout } from '../../hooks/useLayout.js';

const INLINE_ACTION_WIDTH = 52;
const MIN_INLINE_CONTENT_WIDTH = 328;

/** Whether an item's card is wide enough to hold its action beside the text. */
export function useIsActionInline() {
  const { contentWidth, fontScale } = useLayout();
  return contentWidth >= MIN_INLINE_CONTENT_WIDTH * fontScale;
}

/** The main action of an item's card: a narrow column beside the text, or else a row below it. */
export function ItemAction({ icon, label, onPress, ...props }) {
  const { fontScale } = useLayout();
  const isInline = useIsActionInline();
  const [runAction] = useAsyncAction(onPress);
  const layoutStyle = isInline ? { width: INLINE_ACTION_WIDTH * Math.max(1, fontScale) } : styles.row;
  return (
    <Touchable onPress={() => runAction()} style={[styles.action, layoutStyle]} {...props}>
      {!isInline && <Icon name={icon} size={28} color="primary" />}
      <Text
        variant={isInline ? 'captionStrong' : 'strong'}
        color="primary"
        align={isInline ? 'center' : 'left'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm },
  row: { flex: 1, flexDirection: 'row', justifyContent: 'flex-start', gap: SPACING.md },
});
