import { useCallback, useEffect, useRef, useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useFormValues } from '../../hooks/useFormValues.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { appendReopenedCount } from '../../hooks/useUndoableChange.js';
import { deleteUnreferencedPhotos, saveFabricPhoto } from '../../utils/photos/fabricPhoto.js';
import { listPhotoNames } from '../../utils/photos/photoFiles.js';
import { saveFabric } from '../../utils/stash/fabricChanges.js';
import { getDefaultValue } from '../../utils/stash/fabricColor.js';
import {
  convertValuesToFabric,
  createFabricValues,
  validateFabricValues,
} from '../../utils/stash/fabricForm.js';
import { mergeFabric } from '../../utils/stash/mergeFabric.js';
import { createId } from '../../utils/storage/changes.js';
import { useFabricDuplicateCheck } from './useDuplicatePrompt.jsx';

/** Picks and saves photos for the editor. Those that no record has taken are deleted when the editor closes. */
function useDraftPhotos(initialValues, onSave) {
  const services = useServices();
  const store = useRecordStore();
  const [draftNames] = useState(() => listPhotoNames('fabrics', initialValues));
  const [isSaving, setIsSaving] = useState(false);

  useEffect(() => {
    return () => {
      deleteUnreferencedPhotos(services, store, draftNames);
    };
  }, [services, store, draftNames]);

  const picker = usePhotoPicker(async pickedPhoto => {
    setIsSaving(true);
    const photoValues = await saveFabricPhoto(services, pickedPhoto).finally(() => setIsSaving(false));
    draftNames.push(...listPhotoNames('fabrics', photoValues));
    onSave(photoValues);
  });
  return { ...picker, isSaving };
}

/** The state of a form that edits `fabric`, or creates one from `initialValues`. */
export function useFabricForm({ fabric, initialValues = {} }) {
  const measure = useMeasure();
  const runTransaction = useTransaction();
  const checkFabric = useFabricDuplicateCheck();
  const { showToast } = useFeedback();
  const form = useFormValues(
    () => createFabricValues(fabric ?? { ...initialValues, id: createId() }, measure),
    values => validateFabricValues(values, measure),
  );
  // The color family and value that the user chose, which a photo's suggestions do not replace.
  const chosenColorRef = useRef(fabric ? { colorFamily: fabric.colorFamily, value: fabric.value } : {});
  const photoPicker = useDraftPhotos(initialValues, photoValues =>
    form.updateValues({ ...photoValues, ...chosenColorRef.current }),
  );
  const [isNextFabric, setIsNextFabric] = useState(false);

  const { updateValues } = form;
  const hasMeasuredValue = form.values.photoPath !== null;
  const chooseColor = useCallback(
    colorValues => {
      Object.assign(chosenColorRef.current, colorValues);
      const { colorFamily, value = getDefaultValue(colorFamily) } = chosenColorRef.current;
      updateValues(hasMeasuredValue ? colorValues : { ...colorValues, value });
    },
    [updateValues, hasMeasuredValue],
  );

  /** Resolves to whether the values, which must be valid, were saved. */
  async function saveValues() {
    const candidate = convertValuesToFabric(form.values);
    const decision = await checkFabric(candidate, fabric);
    if (!decision) return false;
    const commit = await runTransaction(transaction => {
      const target = transaction.getRecord('fabrics', decision.mergeIntoId);
      return saveFabric(transaction, target ? mergeFabric(target, candidate) : candidate);
    });
    if (commit) showToast(appendReopenedCount(`${commit.changes[0].record.name} saved.`, commit));
    return commit !== null;
  }

  function startNextFabric() {
    const { designerLine, cutType, widthIn, lengthIn, fiber, projectIds } = form.values;
    chosenColorRef.current = {};
    setIsNextFabric(true);
    form.resetForm(
      createFabricValues(
        { id: createId(), designerLine, cutType, widthIn, lengthIn, fiber, projectIds },
        measure,
      ),
    );
  }

  return { ...form, measure, photoPicker, isNextFabric, chooseColor, saveValues, startNextFabric };
}
