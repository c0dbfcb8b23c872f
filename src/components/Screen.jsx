import { useDeferredValue } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { useKeyboardVisible } from '../hooks/useKeyboardVisible.js';
import { useLayout } from '../hooks/useLayout.js';
import { useNavigateBack } from '../hooks/useNavigateBack.js';
import { Button, IconButton } from './Button.jsx';
import { FormScrollView } from './fields/FormScrollView.jsx';
import { KeyboardAccessory, KeyboardAccessoryProvider } from './fields/KeyboardAccessory.jsx';
import { Heading } from './Text.jsx';

function Header({ title, isRoot, actions }) {
  const navigateBack = useNavigateBack();
  const { isLargeText } = useLayout();
  const titleVariant = isLargeText ? 'strong' : 'title';
  const rootVariant = isLargeText ? 'title' : 'display';

  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <IconButton icon="arrow-left" label="Back" onPress={navigateBack} />}
      <Heading level={1} variant={isRoot ? rootVariant : titleVariant} numberOfLines={2} style={styles.fill}>
        {title}
      </Heading>
      {actions.map(action => (
        <IconButton key={action.label} onPressIn={() => Keyboard.dismiss()} {...action} />
      ))}
    </View>
  );
}

function Footer({ actions }) {
  // Gives its height to the form while the keyboard is open.
  if (useKeyboardVisible()) return null;
  return (
    <View style={styles.footer}>
      {actions.map((action, index) => (
        <Button key={index} style={styles.footerButton} {...action} />
      ))}
    </View>
  );
}

/**
 * The frame of every screen: safe areas, header, scrolling content, keyboard avoidance and footer.
 *   title            omit it for a screen without a header
 *   headerActions    IconButton props
 *   footerActions    Button props
 *   isScrollable     false when `children` is a list that scrolls itself
 *   keyboardSummary  one line, such as the live answer, that stays visible above the keyboard
 */
export function Screen({
  title,
  isRoot = false,
  headerActions = [],
  footerActions = [],
  isScrollable = true,
  keyboardSummary,
  scrollRef,
  children,
}) {
  const colors = useColors();
  // The header paints and the transition starts before the body renders.
  const isBodyRendered = useDeferredValue(true, isRoot || !title);
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  const body = (
    <>
      {isScrollable ? (
        <FormScrollView ref={scrollRef} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <KeyboardAccessory summary={keyboardSummary} />
      {footerActions.length > 0 && <Footer actions={footerActions} />}
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.column, safeArea]}>
        <KeyboardAccessoryProvider>
          {title ? <Header title={title} isRoot={isRoot} actions={headerActions} /> : null}
          {isBodyRendered && body}
        </KeyboardAccessoryProvider>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  rootHeader: { paddingLeft: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  footerButton: { flexGrow: 1, minWidth: '44%' },
});
