import { View } from 'react-native';
import { StitchedRows } from './Card.jsx';
import { Dialog } from './Dialog.jsx';
import { Icon } from './Icon.jsx';
import { ListRow } from './ListRow.jsx';

/** Picks one of `options`, each `{ value, label, subtitle?, picture? }`. `children` appear above them. */
export function OptionDialog({ title, options, value, onSelect, onDismiss, actions = [], children }) {
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={[{ label: 'Cancel', onPress: onDismiss }, ...actions]}
    >
      {children}
      <View role="radiogroup" aria-label={title}>
        <StitchedRows>
          {options.map(option => (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.subtitle}
              picture={option.picture}
              trailing={
                <Icon name={option.value === value ? 'radiobox-marked' : 'radiobox-blank'} color="primary" />
              }
              onPress={() => onSelect(option.value)}
            />
          ))}
        </StitchedRows>
      </View>
    </Dialog>
  );
}
