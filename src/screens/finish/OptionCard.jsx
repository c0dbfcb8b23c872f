import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useLayout } from '../../hooks/useLayout.js';

const MIN_WIDTH_FOR_PICTURE = 320;

/** One radio option of a comparison. `picture` gives way to a narrow screen or large text. */
export function OptionCard({ picture, title, subtitle, badge, figure, figureCaption, isSelected, onPress }) {
  const colors = useColors();
  const { contentWidth, isLargeText } = useLayout();
  const selectedStyle = { borderColor: colors.primary, backgroundColor: colors.primarySoft };
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && selectedStyle]}
    >
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color="primary" />
      {!isLargeText && contentWidth >= MIN_WIDTH_FOR_PICTURE && picture}
      <View style={[styles.fill, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.fill}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
          {badge ? (
            <Text variant="captionStrong" color="success">
              {badge}
            </Text>
          ) : null}
        </View>
        {figure ? (
          <View style={!isLargeText && styles.figure}>
            <Text variant="large">{figure}</Text>
            {figureCaption ? <Text variant="caption">{figureCaption}</Text> : null}
          </View>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  figure: { alignItems: 'flex-end' },
});
