import { Component } from 'react';
import { useNavigateBack } from '../hooks/useNavigateBack.js';
import { EmptyState } from './EmptyState.jsx';
import { Screen } from './Screen.jsx';

function ErrorScreen({ navigation, onRetry }) {
  const navigateBack = useNavigateBack();
  return (
    <Screen>
      <EmptyState
        mood="concerned"
        title="I dropped a stitch"
        message="This screen could not be shown. Everything you saved is safe."
        actions={[
          { label: 'Go back', onPress: navigateBack },
          { label: 'Try again', variant: 'outline', onPress: onRetry },
          {
            label: 'Contact support',
            variant: 'text',
            onPress: () => navigation.navigate('Support', { inputs: { topic: 'bug' } }),
          },
        ]}
      />
    </Screen>
  );
}

/** Confines a render error to the screen that threw it, so that navigation keeps working. */
export class ScreenErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen navigation={this.props.navigation} onRetry={() => this.setState({ hasError: false })} />
    );
  }
}
