import { useState } from 'react';
import { Dialog } from '../../components/Dialog.jsx';
import { TextField } from '../../components/fields/TextField.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import {
  addChecklistItem,
  MAX_ITEM_LENGTH,
  removeChecklistItem,
  restoreChecklistItem,
  updateChecklistItem,
} from '../../utils/finishing/checklist.js';

/** Edits or removes `item`. `initialText` is its text as shown, which is empty for a new item. */
export function ChecklistItemDialog({ item, initialText, onClose }) {
  const runTransaction = useTransaction();
  const { showToast } = useFeedback();
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isNew = initialText === '';
  const cleanText = text.replace(/\s+/g, ' ').trim();

  async function saveItem() {
    setHasSubmitted(true);
    if (!cleanText) return;
    if (text === initialText) {
      onClose();
      return;
    }
    const commit = await runTransaction(transaction =>
      isNew
        ? addChecklistItem(transaction, { ...item, text: cleanText })
        : updateChecklistItem(transaction, item.id, { text: cleanText, builtIn: false }),
    );
    if (commit) onClose();
  }

  async function removeItem() {
    if (!(await runTransaction(() => removeChecklistItem(item.id)))) return;
    onClose();
    showToast('Item removed.', {
      label: 'Undo',
      onPress: () => runTransaction(transaction => restoreChecklistItem(transaction, item)),
    });
  }

  /** A stray tap outside the dialog must not drop typed text; Cancel still does. */
  function dismissIfUnchanged() {
    if (text === initialText) onClose();
  }

  return (
    <Dialog
      title={isNew ? 'Add an item' : 'Edit item'}
      onDismiss={dismissIfUnchanged}
      actions={[
        ...(isNew ? [] : [{ label: 'Remove', variant: 'dangerText', onPress: removeItem }]),
        { label: 'Cancel', onPress: onClose },
        { label: isNew ? 'Add' : 'Save', variant: 'primary', onPress: saveItem },
      ]}
    >
      <TextField
        label="What to do"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveItem}
        error={hasSubmitted && !cleanText ? 'Write what needs doing' : undefined}
        maxLength={MAX_ITEM_LENGTH}
        enterKeyHint="done"
        autoFocus={isNew}
      />
    </Dialog>
  );
}
