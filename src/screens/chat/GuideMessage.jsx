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
import { parseReplyLines } from '../../utils/chat/parseReplyLines.js';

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

function ReplyLine({ type, text }) {
  if (type === 'headline')
    return (
      <Text selectable variant="title" color="primary">
        {text}
      </Text>
    );
  return (
    <View style={styles.line}>
      {type === 'bullet' && (
        <Text aria-hidden color="textMuted" style={styles.bullet}>
          •
        </Text>
      )}
      <Text selectable>{text}</Text>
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
  return (
    <GuideBubble testID="guide-message" avatar={<Perle size={AVATAR_SIZE} />}>
      {parseReplyLines(text).map((line, index) => (
        <ReplyLine key={index} {...line} />
      ))}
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
  bubble: { paddingVertical: 10, gap: SPACING.sm, borderTopLeftRadius: SPACING.xs },
  line: { flexDirection: 'row', gap: SPACING.sm },
  bullet: { flexShrink: 0 },
  link: { marginTop: 2, marginBottom: -10 },
});
