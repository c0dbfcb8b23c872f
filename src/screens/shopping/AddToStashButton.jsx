import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog.jsx';
import { ColorFamilyField } from '../../components/stash/ColorFamilyField.jsx';
import { ValueField } from '../../components/stash/ValueField.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { createPurchasedFabric, movePurchaseToStash } from '../../utils/shopping/purchaseChanges.js';
import { getDefaultValue } from '../../utils/stash/fabricColor.js';
import { useFabricDuplicateCheck } from '../stash/useDuplicatePrompt.jsx';
import { ItemAction } from './ItemAction.jsx';

function ColorDialog({ initialValue, onSelect, onDismiss }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Dialog
      title="What color did you buy?"
      onDismiss={onDismiss}
      actions={[{ label: 'Cancel', onPress: onDismiss }]}
    >
      <ValueField value={value} onChange={setValue} />
      <ColorFamilyField
        value={null}
        onChange={colorFamily => onSelect({ colorFamily, value: value ?? getDefaultValue(colorFamily) })}
      />
    </Dialog>
  );
}

/** Turns a bought item into a stash fabric. It asks for a color only when the item names none. */
export function AddToStashButton({ item }) {
  const navigation = useNavigation();
  const store = useRecordStore();
  const runTransaction = useTransaction();
  const checkFabric = useFabricDuplicateCheck();
  const { showToast } = useFeedback();
  const [isPickingColor, setIsPickingColor] = useState(false);

  async function addToStash(values) {
    setIsPickingColor(false);
    const decision = await checkFabric({ ...createPurchasedFabric(store, item), ...values });
    if (!decision) return;
    const commit = await runTransaction(transaction =>
      movePurchaseToStash(transaction, item.id, { ...decision, values }),
    );
    const fabricChange = commit?.changes.find(change => change.collection === 'fabrics');
    if (!fabricChange) return;
    showToast(`${fabricChange.record.name} is in your stash.`, {
      label: fabricChange.record.photoPath ? 'Edit' : 'Add photo',
      onPress: () => navigation.navigate('FabricEditor', { fabricId: fabricChange.id }),
    });
  }

  function addOrPickColor() {
    return createPurchasedFabric(store, item).colorFamily ? addToStash() : setIsPickingColor(true);
  }

  return (
    <>
      <ItemAction
        icon="tray-arrow-down"
        label="Add to stash"
        aria-label={`Add to stash: ${item.description}`}
        onPress={addOrPickColor}
      />
      {isPickingColor && (
        <ColorDialog
          initialValue={item.value}
          onSelect={addToStash}
          onDismiss={() => setIsPickingColor(false)}
        />
      )}
    </>
  );
}
