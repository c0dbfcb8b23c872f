import { EmptyState } from './EmptyState.jsx';
import { Screen } from './Screen.jsx';

/** Replaces a screen whose route parameters name something that does not exist. `action` is Button props. */
export function NotFoundScreen({ screenTitle, title, message, action }) {
  return (
    <Screen title={screenTitle}>
      <EmptyState mood="thinking" title={title} message={message} actions={[action]} />
    </Screen>
  );
}
