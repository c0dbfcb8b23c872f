import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Card } from '../../components/Card.jsx';
import { FabricSwatch } from '../../components/stash/FabricSwatch.jsx';
import { StitchLine } from '../../components/StitchLine.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { formatFabricAmount, formatReservedAmount } from '../../utils/stash/fabricAmount.js';
import { formatFabricColor } from '../../utils/stash/fabricColor.js';

function listFacts(fabric, reservations, measure) {
  return [
    ['Reserved', reservations.length > 0 && formatReservedAmount(fabric, reservations, measure)],
    fabric.cutType === 'yardage'
      ? ['Width', measure.formatLength(fabric.widthIn)]
      : ['Size', measure.formatSize(fabric.widthIn, fabric.lengthIn)],
    ['Color', formatFabricColor(fabric)],
    ['Line', fabric.designerLine],
    ['Fiber', fabric.fiber],
    ['Notes', fabric.notes],
  ].filter(([, text]) => text);
}

export function FabricSummary({ fabric, reservations }) {
  const measure = useMeasure();
  const { isLargeText } = useLayout();
  const [missingPhotoPath, setMissingPhotoPath] = useState(null);
  return (
    <>
      <Card style={styles.card}>
        <FabricSwatch
          fabric={fabric}
          isFullSize
          onPhotoError={() => setMissingPhotoPath(fabric.photoPath)}
          style={styles.picture}
        />
        <View style={styles.facts}>
          <Text variant={isLargeText ? 'title' : 'display'}>{formatFabricAmount(fabric, measure)}</Text>
          {listFacts(fabric, reservations, measure).map(([label, text]) => (
            <View key={label}>
              <StitchLine />
              <View style={styles.fact}>
                <Text color="textMuted">{label}</Text>
                <Text>{text}</Text>
              </View>
            </View>
          ))}
        </View>
      </Card>
      {missingPhotoPath !== null && missingPhotoPath === fabric.photoPath && (
        <Banner tone="warning" text="This fabric’s photo is missing. Tap Edit to take a new one." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  picture: { aspectRatio: 16 / 9, borderTopLeftRadius: 15, borderTopRightRadius: 15 },
  facts: { gap: SPACING.sm, padding: 14, paddingTop: SPACING.sm },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
