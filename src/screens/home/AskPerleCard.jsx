import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { AnimatedPerle } from '../../components/perle/AnimatedPerle.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';

const NARROW_WIDTH = 340;

export function AskPerleCard({ onPress }) {
  const { contentWidth, isLargeText } = useLayout();
  const isCompact = isLargeText || contentWidth < NARROW_WIDTH;
  return (
    <HeroCard onPress={onPress} style={styles.card}>
      <AnimatedPerle size={isCompact ? 48 : 64} cycleCount={1} />
      <View style={styles.text}>
        <Text variant="title" color="onHero">
          Ask Perle
        </Text>
        {!isLargeText && (
          <Text variant={isCompact ? 'caption' : 'body'} color="onHero">
            Quilt math, fabric choices, or how to use the app
          </Text>
        )}
      </View>
      {!isCompact && <Icon name="chevron-right" color="onHero" />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
