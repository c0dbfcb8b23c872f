import { StyleSheet, View } from 'react-native';
import { LIST_ROW_STYLE } from '../constants/theme.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useLayout } from '../hooks/useLayout.js';
import { Icon } from './Icon.jsx';
import { memoizeControl } from './memoizeControl.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A row with `onPress` ends in a chevron unless `trailing` is given. `icon` and `picture` give way to large text. */
export const ListRow = memoizeControl(function ListRow({
  title,
  subtitle,
  icon,
  picture,
  trailing,
  color = 'text',
  onPress,
  ...props
}) {
  const { isLargeText } = useLayout();
  const [runAction] = useAsyncAction(onPress);
  const content = (
    <>
      {!isLargeText && (icon ? <Icon name={icon} color={color === 'text' ? 'primary' : color} /> : picture)}
      <View style={styles.text}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" /> : trailing}
    </>
  );
  if (!onPress)
    return (
      <View style={LIST_ROW_STYLE} {...props}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => runAction()} style={LIST_ROW_STYLE} {...props}>
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({ text: { flex: 1 } });
