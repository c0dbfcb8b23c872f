import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { IconButton } from '../../components/Button.jsx';
import { ListCard } from '../../components/Card.jsx';
import { CheckRow } from '../../components/fields/CheckRow.jsx';
import { Icon } from '../../components/Icon.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { SPACING } from '../../constants/theme.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import {
  canMarkReady,
  formatItemText,
  getChecklistProgress,
  moveChecklistItem,
  selectChecklist,
  updateChecklistItem,
} from '../../utils/finishing/checklist.js';
import { updateProject } from '../../utils/projects/projectChanges.js';
import { createId } from '../../utils/storage/changes.js';
import { ChecklistItemDialog } from './ChecklistItemDialog.jsx';
import { ChecklistProgress } from './ChecklistProgress.jsx';
import { useChecklist } from './useChecklist.js';

const MIN_ITEM_TEXT_WIDTH = 140;

function EditableRow({ text, isFirst, isLast, onEdit, onMove }) {
  const { fontScale } = useLayout();
  return (
    <View style={styles.editableRow}>
      <Touchable
        aria-label={`Edit ${text}`}
        onPress={onEdit}
        style={[styles.editButton, { flexBasis: MIN_ITEM_TEXT_WIDTH * fontScale }]}
      >
        <Icon name="pencil-outline" color="primary" />
        <Text>{text}</Text>
      </Touchable>
      <IconButton
        icon="arrow-up"
        color="primary"
        label={`Move up: ${text}`}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        color="primary"
        label={`Move down: ${text}`}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

export const Checklist = memo(function Checklist({ project, overhangIn, measure }) {
  const store = useRecordStore();
  const items = useChecklist(project.id);
  const runTransaction = useTransaction();
  const { confirmAction, showToast } = useFeedback();
  const [isEditing, setIsEditing] = useState(false);
  const [dialogItem, setDialogItem] = useState(null);
  const progress = getChecklistProgress(items);
  const getText = item => formatItemText(item, { overhangIn }, measure);

  async function markReady() {
    const commit = await runTransaction(transaction =>
      updateProject(transaction, project.id, { status: 'ready_for_longarm' }),
    );
    if (commit) showToast(`${project.name} is ready for the longarm.`);
  }

  async function setItemDone(item, done) {
    const commit = await runTransaction(transaction => updateChecklistItem(transaction, item.id, { done }));
    const savedItems = selectChecklist(store.listRecords('checklistItems'), project.id);
    if (!commit?.changes.length || !canMarkReady(project, savedItems)) return;
    const isConfirmed = await confirmAction({
      title: 'Everything is checked off',
      message: `Mark ${project.name} as ready for the longarm?`,
      confirmLabel: 'Mark ready',
      cancelLabel: 'Not yet',
    });
    if (isConfirmed) await markReady();
  }

  function renderItem(item, index) {
    if (isEditing) {
      return (
        <EditableRow
          key={item.id}
          text={getText(item)}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onEdit={() => setDialogItem(item)}
          onMove={offset => runTransaction(transaction => moveChecklistItem(transaction, item, offset))}
        />
      );
    }
    return (
      <CheckRow key={item.id} isChecked={item.done} onChange={done => setItemDone(item, done)}>
        <Text color={item.done ? 'textMuted' : 'text'}>{getText(item)}</Text>
      </CheckRow>
    );
  }

  return (
    <Section
      title={progress.summary}
      action={
        items.length > 0 && {
          label: isEditing ? 'Done editing' : 'Edit list',
          onPress: () => setIsEditing(!isEditing),
        }
      }
    >
      <ChecklistProgress progress={progress} />
      <ListCard>
        {items.map(renderItem)}
        <ListRow
          icon="plus"
          color="primary"
          title="Add an item"
          trailing={null}
          onPress={() => setDialogItem({ id: createId(), projectId: project.id, text: '' })}
        />
      </ListCard>
      {canMarkReady(project, items) && (
        <Banner
          tone="success"
          text="This quilt is prepared."
          action={{ label: 'Mark ready for longarm', onPress: markReady }}
        />
      )}
      {dialogItem && (
        <ChecklistItemDialog
          item={dialogItem}
          initialText={getText(dialogItem)}
          onClose={() => setDialogItem(null)}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  editableRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  editButton: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 54,
    paddingVertical: SPACING.sm,
  },
});
