import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { SPACING } from '../../constants/theme.js';
import { GuideMessage, TypingIndicator } from './GuideMessage.jsx';
import { UserMessage } from './UserMessage.jsx';

const PAGE_SIZE = 20;

// Child 0 is the "Show earlier messages" button, which does not move when a page is added.
const MAINTAIN_POSITION = { minIndexForVisible: 1 };

/** Keeps a ScrollView at a target offset while its size or content changes, until `releaseTarget`. */
function useScrollTarget() {
  const scrollRef = useRef(null);
  const targetRef = useRef({ key: null, y: 0, isActive: false });

  function scrollToTarget() {
    const { y, isActive } = targetRef.current;
    if (isActive) scrollRef.current?.scrollTo({ y, animated: false });
  }

  /** A new `key` reactivates scrolling after `releaseTarget`. */
  function setTarget(key, y) {
    targetRef.current = { key, y, isActive: targetRef.current.isActive || key !== targetRef.current.key };
    scrollToTarget();
  }

  function releaseTarget() {
    targetRef.current.isActive = false;
  }

  return { scrollRef, scrollToTarget, setTarget, releaseTarget };
}

export function MessageList({ messages, isAwaitingReply, onRetry, onEdit }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { scrollRef, scrollToTarget, setTarget, releaseTarget } = useScrollTarget();
  const lastMessage = messages.at(-1);
  const lastMessageKey = `${lastMessage.id}:${lastMessage.status}`;

  // A reply taller than the viewport shows its start; a question shows its end, where its status is.
  function targetLastMessage({ nativeEvent: { layout } }) {
    setTarget(
      lastMessageKey,
      lastMessage.role === 'guide' ? layout.y - SPACING.sm : layout.y + layout.height,
    );
  }

  function showEarlierMessages() {
    releaseTarget();
    setVisibleCount(visibleCount + PAGE_SIZE);
  }

  function renderMessage(message) {
    if (message.role === 'guide') return <GuideMessage key={message.id} message={message} />;
    return (
      <UserMessage
        key={message.id}
        message={message}
        canRetry={!isAwaitingReply}
        onRetry={onRetry}
        onEdit={onEdit}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={messages.length > PAGE_SIZE ? MAINTAIN_POSITION : undefined}
      onLayout={scrollToTarget}
      onContentSizeChange={scrollToTarget}
      onScrollBeginDrag={releaseTarget}
      contentContainerStyle={styles.content}
    >
      {messages.length > visibleCount && (
        <Button variant="text" label="Show earlier messages" onPress={showEarlierMessages} />
      )}
      {messages.slice(-visibleCount, -1).map(renderMessage)}
      <View key={lastMessageKey} onLayout={targetLastMessage} style={styles.lastMessage}>
        {renderMessage(lastMessage)}
        {isAwaitingReply && <TypingIndicator />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  lastMessage: { gap: SPACING.md },
});
