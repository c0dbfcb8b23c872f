import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Heading, Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { CONTRAST_SCORE } from '../../constants/valueCheck.js';
import { useColors } from '../../hooks/useColors.js';
import { describeWholePhoto } from '../../utils/value/luminance.js';
import { AnswerHeading } from './AnswerHeading.jsx';

const BAR_HEIGHT = 10;

export const WholePhotoCard = memo(function WholePhotoCard({ check, isLeading = false }) {
  const colors = useColors();
  const headline = describeWholePhoto(check);
  return (
    <Card>
      <View style={!isLeading && styles.compactHeader}>
        {isLeading ? <AnswerHeading text={headline} /> : <Heading variant="strong">{headline}</Heading>}
        <Text variant="caption" color="textMuted">
          {/* Rounded down, so that a photo that blends never shows the threshold itself. */}
          Value spread {Math.floor(check.spreadScore)}
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.segment, { width: `${check.spreadScore}%`, backgroundColor: colors.primary }]} />
        <View style={[styles.segment, styles.threshold, { backgroundColor: colors.surface }]} />
      </View>
      {isLeading && (
        <Text variant="caption" color="textMuted">
          A spread under {CONTRAST_SCORE} out of 100 blends.
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  compactHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
  segment: { position: 'absolute', height: BAR_HEIGHT },
  threshold: { left: `${CONTRAST_SCORE}%`, width: 2 },
});
