import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { HeroCard, ListCard } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { AnimatedPerle } from '../../components/perle/AnimatedPerle.jsx';
import { Section } from '../../components/Section.jsx';
import { Heading, Text } from '../../components/Text.jsx';
import { STARTER_QUESTIONS } from '../../constants/chat.js';
import { SPACING } from '../../constants/theme.js';

export function ChatWelcome({ onSend }) {
  const navigation = useNavigation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <HeroCard style={styles.greeting}>
        <AnimatedPerle size={84} mood="cheering" />
        <View>
          <Heading variant="display" color="onHero" align="center">
            Hello, I’m Perle
          </Heading>
          <Text color="onHero" align="center">
            Ask me about quilt math, fabric choices or how to use the app.
          </Text>
        </View>
      </HeroCard>
      <Section title="Try asking">
        <ListCard>
          {STARTER_QUESTIONS.map(({ icon, text }) => (
            <ListRow
              key={text}
              icon={icon}
              title={text}
              trailing={<Icon name="arrow-up" size={20} color="textMuted" />}
              onPress={() => onSend({ text })}
            />
          ))}
        </ListCard>
      </Section>
      <View>
        <Text variant="caption" color="textMuted" align="center">
          Questions go to our server, and an AI service may help answer them. Photos stay on your phone.
        </Text>
        <Button variant="text" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  greeting: { alignItems: 'center', gap: SPACING.sm, paddingVertical: 20 },
});
