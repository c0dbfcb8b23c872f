import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { StitchLine } from './StitchLine.jsx';
import { Touchable } from './Touchable.jsx';

export function Card({ onPress, style, ...props }) {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <Surface mode="flat" style={cardStyle} {...props} />
  );
}

/** Draws a stitch line between its children. */
export function StitchedRows({ children }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <StitchLine />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function ListCard({ children }) {
  return (
    <Card style={styles.listCard}>
      <StitchedRows>{children}</StitchedRows>
    </Card>
  );
}

/** The indigo card with a stitched edge. Text on it uses the `onHero` color. */
export function HeroCard({ onPress, style, children, ...props }) {
  const colors = useColors();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.hero, { backgroundColor: colors.hero }]} {...props}>
      <View style={[styles.heroContent, { borderColor: colors.heroStitch }, style]}>{children}</View>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: SPACING.sm, borderRadius: RADII.lg, borderWidth: 1 },
  listCard: { paddingVertical: 2 },
  hero: { padding: 6, borderRadius: RADII.lg },
  heroContent: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
