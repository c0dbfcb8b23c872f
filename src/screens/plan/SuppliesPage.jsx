import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, LoadingState } from '../../components/EmptyState.jsx';
import { SPACING } from '../../constants/theme.js';

/** The scrolling page of the Cut and Shop tabs, with their loading and error states. */
export function SuppliesPage({ error, isLoading, children }) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {error && (
        <EmptyState
          mood="thinking"
          title="This design cannot be cut"
          message={`${error} Choose smaller blocks, or check the fabric width in Settings.`}
        />
      )}
      {!error && (isLoading ? <LoadingState label="Working out your fabric" /> : children)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
