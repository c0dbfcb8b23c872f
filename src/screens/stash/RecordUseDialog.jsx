import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { Text } from '../../components/Text.jsx';
import { useFormValues } from '../../hooks/useFormValues.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { validateFields } from '../../utils/fields/validateFields.js';
import { formatStockAmount } from '../../utils/stash/fabricAmount.js';
import { ReservationRow } from './ReservationRow.jsx';

/** Asks how much of `fabric` was used, and calls `onRecord` with the length used from each copy. */
function AmountDialog({ fabric, reservations, onRecord, onDismiss }) {
  const measure = useMeasure();
  const isYardage = fabric.cutType === 'yardage';
  const fields = [
    isYardage
      ? { name: 'amount', type: 'yardage', label: 'Length used', max: fabric.lengthIn }
      : { name: 'amount', type: 'count', label: 'How many used', min: 1, max: fabric.quantity },
  ];
  const form = useFormValues(
    () => ({ amount: isYardage ? null : 1 }),
    values => validateFields(fields, values, measure) ?? {},
  );
  const recordCopies = count => onRecord(new Array(count).fill(fabric.lengthIn));

  async function submitForm() {
    if (form.validateForm().length > 0) return;
    await (isYardage ? onRecord([form.values.amount]) : recordCopies(form.values.amount));
  }

  return (
    <Dialog
      title="How much did you use?"
      onDismiss={onDismiss}
      actions={[
        { label: 'Cancel', onPress: onDismiss },
        { label: 'Record', variant: 'primary', onPress: submitForm },
      ]}
    >
      <Text>You have {formatStockAmount(fabric, reservations, measure)}.</Text>
      <DeclaredFields
        fields={fields}
        values={form.values}
        errors={form.errors}
        measure={measure}
        onChange={(name, value) => form.updateValues({ [name]: value })}
      />
      <Button variant="outline" label="I used all of it" onPress={() => recordCopies(fabric.quantity)} />
    </Dialog>
  );
}

/** Asks first whether `fabric` was cut for an item that it covers, because a plain amount would reopen that item. */
export function RecordUseDialog({ onUseForItem, ...props }) {
  const { fabric, reservations, onDismiss } = props;
  const [isOtherUse, setIsOtherUse] = useState(false);
  const usableReservations = reservations.filter(({ item }) => item.status !== 'to_buy');
  if (isOtherUse || usableReservations.length === 0) return <AmountDialog {...props} />;

  return (
    <Dialog
      title="What did you use it for?"
      onDismiss={onDismiss}
      actions={[
        { label: 'Cancel', onPress: onDismiss },
        { label: 'Something else', onPress: () => setIsOtherUse(true) },
      ]}
    >
      {usableReservations.map(reservation => (
        <ReservationRow
          key={reservation.item.id}
          fabric={fabric}
          reservation={reservation}
          reservations={reservations}
          onUse={onUseForItem}
        />
      ))}
    </Dialog>
  );
}
