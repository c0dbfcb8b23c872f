import { Screen } from '../../components/Screen.jsx';
import { ChatWelcome } from './ChatWelcome.jsx';
import { Composer } from './Composer.jsx';
import { MessageList } from './MessageList.jsx';
import { useChat } from './useChat.js';
import { useOutcomeAnnouncements } from './useOutcomeAnnouncements.js';

export function ChatScreen() {
  const { messages, isAwaitingReply, sendQuestion, editQuestion, clearHistory } = useChat();
  const hasMessages = messages.length > 0;
  const clearAction = { icon: 'delete-outline', label: 'Clear history', onPress: clearHistory };
  useOutcomeAnnouncements();

  return (
    <Screen title="Ask Perle" isScrollable={false} headerActions={hasMessages ? [clearAction] : []}>
      {hasMessages ? (
        <MessageList
          messages={messages}
          isAwaitingReply={isAwaitingReply}
          onRetry={sendQuestion}
          onEdit={editQuestion}
        />
      ) : (
        <ChatWelcome onSend={sendQuestion} />
      )}
      <Composer isAwaitingReply={isAwaitingReply} onSend={sendQuestion} />
    </Screen>
  );
}
