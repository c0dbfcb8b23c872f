import { StyleSheet, View } from 'react-native';
import { Card, HeroCard } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';

const PLAN_TEXT = {
  yearly: { name: 'Yearly', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

export function PlanCard({ plan, disabled, onPress }) {
  const { name, period } = PLAN_TEXT[plan.id];
  const isFeatured = plan.id === 'yearly';
  const Container = isFeatured ? HeroCard : Card;
  const color = isFeatured ? 'onHero' : 'text';
  return (
    <Container onPress={onPress} disabled={disabled} style={[styles.card, !isFeatured && styles.plainCard]}>
      <View style={styles.text}>
        <Text variant="title" color={color} style={styles.price}>
          {plan.price} a {period}
        </Text>
        <Text color={color}>
          {name} · {plan.trialDays > 0 ? `Start ${plan.trialDays}-day free trial` : 'Subscribe'}
        </Text>
      </View>
      <Icon name="chevron-right" color={color} />
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  plainCard: { paddingHorizontal: 20 },
  text: { flex: 1 },
  price: { fontSize: 26, lineHeight: 34 },
});
