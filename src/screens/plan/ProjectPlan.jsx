import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { describeLayout, getDesignTitle } from '../../utils/plan/describeDesign.js';

export function ProjectPlan({ projectId }) {
  const navigation = useNavigation();
  const measure = useMeasure();
  const design = useRecord('quiltPlans', projectId)?.design;
  return (
    <Section title="Quilt plan">
      <HeroCard onPress={() => navigation.navigate('QuiltPlan', { projectId })} style={styles.card}>
        <View style={styles.text}>
          <Text variant="title" color="onHero">
            {design ? getDesignTitle(design) : 'Plan this quilt'}
          </Text>
          <Text color="onHero">
            {design ? describeLayout(design, measure) : 'See it in your fabrics, then cut it and shop for it'}
          </Text>
        </View>
        <Icon name="chevron-right" color="onHero" />
      </HeroCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
