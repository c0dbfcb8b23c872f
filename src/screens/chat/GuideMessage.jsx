import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { AnimatedPerle } from '../../components/perle/AnimatedPerle.jsx';
import { Perle } from '../../components/perle/Perle.jsx';
import { StitchLine } from '../../components/StitchLine.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { splitHeadline } from '../../utils/chat/splitHeadline.js';

const AVATAR_SIZE = 36;

function GuideBubble({ avatar, children, ...props }) {
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.message, !isLargeText && styles.avatarBeside]} {...props}>
      {avatar}
      <View style={styles.bubbleFrame}>
        <Card style={styles.bubble}>{children}</Card>
      </View>
    </View>
  );
}

function ReplyLink({ label, route, params }) {
  const navigation = useNavigation();
  // A newer server can name a route that this version of the app lacks.
  if (!navigation.getState().routeNames.includes(route)) return null;
  return (
    <View style={styles.link}>
      <StitchLine />
      <ListRow
        title={label}
        color="primary"
        trailing={<Icon name="arrow-right" color="primary" />}
        onPress={() => navigation.navigate(route, params)}
      />
    </View>
  );
}

export const GuideMessage = memo(function GuideMessage({ message: { text, link } }) {
  const { headline, body } = splitHeadline(text);
  return (
    <GuideBubble testID="guide-message" avatar={<Perle size={AVATAR_SIZE} />}>
      <View>
        {headline && (
          <Text selectable variant="title" color="primary">
            {headline}
          </Text>
        )}
        <Text selectable>{body}</Text>
      </View>
      {link && <ReplyLink {...link} />}
    </GuideBubble>
  );
});

export function TypingIndicator() {
  return (
    <GuideBubble role="status" avatar={<AnimatedPerle size={AVATAR_SIZE} mood="thinking" cycleCount={-1} />}>
      <Text color="textMuted">Perle is typing…</Text>
    </GuideBubble>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: 6 },
  avatarBeside: { flexDirection: 'row', paddingRight: SPACING.md },
  bubbleFrame: { flexShrink: 1, maxWidth: '100%' },
  bubble: { paddingVertical: 10, gap: 10, borderTopLeftRadius: SPACING.xs },
  link: { marginBottom: -10 },
});
