import { StitchedRows } from '../../components/Card.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { ListRow } from '../../components/ListRow.jsx';

export function PlanMenu({ onPrint, onRemove, onDismiss }) {
  function selectAction(action) {
    onDismiss();
    action();
  }

  return (
    <Dialog title="Quilt plan" onDismiss={onDismiss} actions={[{ label: 'Close', onPress: onDismiss }]}>
      <StitchedRows>
        <ListRow
          icon="printer-outline"
          title="Print pattern"
          subtitle="A PDF with the picture, fabric, cutting and layout"
          trailing={null}
          onPress={() => selectAction(onPrint)}
        />
        <ListRow
          icon="trash-can-outline"
          color="danger"
          title="Remove plan"
          trailing={null}
          onPress={() => selectAction(onRemove)}
        />
      </StitchedRows>
    </Dialog>
  );
}
