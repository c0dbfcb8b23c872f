import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import { Button } from './Button.jsx';
import { FormScrollView } from './fields/FormScrollView.jsx';
import { KeyboardAccessory, KeyboardAccessoryProvider } from './fields/KeyboardAccessory.jsx';
import { useHiddenBackground } from './providers/DialogBackground.jsx';
import { Heading } from './Text.jsx';

const MAX_WIDTH = 480;

/**
 * Visible while mounted. `actions` are Button props. Content renders in a portal, outside the navigation
 * and feedback contexts, so it receives callbacks as props.
 */
export function Dialog({ title, onDismiss, actions = [], children }) {
  const { contentWidth, isLargeText } = useLayout();
  useHiddenBackground();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <PaperDialog
            visible
            onDismiss={onDismiss}
            style={[styles.dialog, { width: Math.min(contentWidth, MAX_WIDTH) }]}
          >
            <View role="dialog" aria-modal aria-label={title} style={styles.body}>
              <KeyboardAccessoryProvider>
                <FormScrollView contentContainerStyle={styles.content}>
                  <Heading variant={isLargeText ? 'strong' : 'title'}>{title}</Heading>
                  {children}
                </FormScrollView>
                <View style={styles.actions}>
                  {actions.map(action => (
                    <Button key={action.label} variant="text" {...action} />
                  ))}
                </View>
                <KeyboardAccessory />
              </KeyboardAccessoryProvider>
            </View>
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS, Paper applies maxHeight to an inner layer, where less than 100% would clip the content.
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    marginHorizontal: 0,
    marginVertical: SPACING.xl,
    maxHeight: '100%',
  },
  body: { flexShrink: 1, marginTop: 0, borderRadius: 21, overflow: 'hidden' },
  content: { padding: 20, paddingBottom: SPACING.sm, gap: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
