import { Button } from '../../components/Button.jsx';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { FieldRow } from '../../components/fields/FieldFrame.jsx';
import { SegmentedControl } from '../../components/fields/SegmentedControl.jsx';
import { SelectField } from '../../components/fields/SelectField.jsx';
import { TextField } from '../../components/fields/TextField.jsx';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { ProjectSelectField } from '../../components/projects/ProjectPicker.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ColorFamilyField } from '../../components/stash/ColorFamilyField.jsx';
import { DesignerLineField } from '../../components/stash/SuggestionField.jsx';
import { CUT_TYPES } from '../../constants/fabrics.js';
import { useFormValues } from '../../hooks/useFormValues.js';
import { useNavigateBack } from '../../hooks/useNavigateBack.js';
import { useRetainedRecord } from '../../hooks/useRetainedRecord.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { useUndoableChange } from '../../hooks/useUndoableChange.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { createOptions } from '../../utils/fields/options.js';
import { removeItem } from '../../utils/shopping/clearItems.js';
import { isBatting } from '../../utils/shopping/demand.js';
import { describePieces } from '../../utils/shopping/describeMatch.js';
import { createItem, saveItem } from '../../utils/shopping/itemChanges.js';
import {
  changeItemCutType,
  convertValuesToItem,
  createItemFormValues,
  getAmountField,
  validateItemValues,
} from '../../utils/shopping/itemForm.js';
import { MissingItemScreen } from './MissingItemScreen.jsx';
import { useItemDuplicateCheck } from './useItemDuplicateCheck.js';

const CUT_OPTIONS = createOptions(CUT_TYPES).filter(option => option.value !== 'scrap');
const KIND_OPTIONS = [
  { value: 'fabric', label: 'Fabric' },
  { value: 'notion', label: 'Thread or notion' },
];

function ItemFields({ item, form, measure }) {
  const { values, errors, updateValues } = form;
  const amountField = getAmountField(item, values, measure);
  const isFabric = values.kind === 'fabric' && !(item && isBatting(item));
  const pieces = item?.need && !isBatting(item) ? describePieces(item.need, measure) : null;
  return (
    <>
      {!item && (
        <SegmentedControl
          label="Kind of item"
          options={KIND_OPTIONS}
          value={values.kind}
          onChange={kind => updateValues({ kind })}
        />
      )}
      <TextField
        label="What to buy"
        value={values.description}
        error={errors.description}
        onChangeText={description => updateValues({ description })}
      />
      {amountField && (
        <FieldRow>
          <DeclaredFields
            fields={[amountField]}
            values={values}
            errors={errors}
            measure={measure}
            onChange={(name, value) => updateValues({ [name]: value })}
          />
          {isFabric && !item?.need && (
            <SelectField
              label="Cut"
              options={CUT_OPTIONS}
              value={values.cutType}
              onChange={cutType => updateValues(changeItemCutType(values, cutType))}
            />
          )}
        </FieldRow>
      )}
      {pieces && <PerleNote>This is for {pieces}.</PerleNote>}
      {isFabric && (
        <>
          <DesignerLineField
            value={values.designerLine}
            error={errors.designerLine}
            onChangeText={designerLine => updateValues({ designerLine })}
          />
          <ColorFamilyField
            isOptional
            value={values.colorFamily}
            onChange={colorFamily => updateValues({ colorFamily })}
          />
        </>
      )}
      <ProjectSelectField value={values.projectId} onChange={projectId => updateValues({ projectId })} />
    </>
  );
}

function ShoppingItemEditor({ item, projectId }) {
  const navigateBack = useNavigateBack();
  const measure = useMeasure();
  const runTransaction = useTransaction();
  const runUndoableChange = useUndoableChange();
  const checkItem = useItemDuplicateCheck();
  const form = useFormValues(
    () => ({ ...createItemFormValues(item, measure), ...(projectId && { projectId }) }),
    values => validateItemValues(item, values, measure),
  );
  const disableGuard = useUnsavedChangesGuard(form.hasChanges);

  function closeEditor() {
    disableGuard();
    navigateBack();
  }

  async function submitForm() {
    if (form.validateForm().length > 0) return;
    const values = convertValuesToItem(item, form.values, measure);
    const candidate = createItem({ ...item, ...values });
    const fabricIds = await checkItem(candidate, item);
    if (!fabricIds) return;
    if (
      await runTransaction(transaction => saveItem(transaction, { ...values, id: candidate.id }, fabricIds))
    )
      closeEditor();
  }

  async function deleteItem() {
    if (await runUndoableChange('Item deleted.', transaction => removeItem(transaction, item.id)))
      closeEditor();
  }

  return (
    <Screen
      title={item ? 'Edit item' : 'Add item'}
      footerActions={[{ label: item ? 'Save' : 'Add to list', onPress: submitForm }]}
    >
      <ItemFields item={item} form={form} measure={measure} />
      {item && (
        <Button variant="dangerText" icon="trash-can-outline" label="Delete item" onPress={deleteItem} />
      )}
    </Screen>
  );
}

/** Route parameters: `itemId` to edit, or optionally `projectId` for a new item. */
export function ShoppingItemEditorScreen({ route }) {
  const { itemId, projectId } = route.params ?? {};
  const item = useRetainedRecord('shoppingItems', itemId);
  return itemId && !item ? <MissingItemScreen /> : <ShoppingItemEditor item={item} projectId={projectId} />;
}
