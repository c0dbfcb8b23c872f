import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { ListRow } from './ListRow.jsx';
import { Heading } from './Text.jsx';

/** `action` holds the props of a text button beside the title. */
export function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Heading>{title}</Heading>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

/** `isForcedOpen` keeps the content visible, for example while it holds a field with an error. */
export function CollapsibleSection({ title, subtitle, isForcedOpen = false, children }) {
  const [isOpen, setIsOpen] = useState(false);
  // Stays open after the error is corrected, so the field being edited does not disappear.
  if (isForcedOpen && !isOpen) setIsOpen(true);
  return (
    <View>
      <ListRow
        title={title}
        subtitle={subtitle}
        color="primary"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="primary" />}
      />
      {isOpen && <View style={styles.section}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  action: { marginVertical: -10, paddingHorizontal: SPACING.xs, minWidth: 48 },
});
