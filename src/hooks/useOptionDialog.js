import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The state of an OptionDialog that closes on a choice. `dialogProps` are its `onSelect` and `onDismiss`. */
export function useOptionDialog(onChange) {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    openDialog() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    dialogProps: {
      onDismiss: () => setIsOpen(false),
      onSelect(value) {
        setIsOpen(false);
        onChange(value);
      },
    },
  };
}
