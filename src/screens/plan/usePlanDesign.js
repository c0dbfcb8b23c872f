import { useMemo, useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecord, useRecordStore } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { applyEdit, createStarterDesign, isSameDesign } from '../../utils/plan/designEdits.js';
import { validateTopSize } from '../../utils/plan/quiltSize.js';
import { validateDesign } from '../../utils/plan/validateDesign.js';
import { useDesignSaver } from './useDesignSaver.js';

const MAX_UNDO_COUNT = 100;

/** A design that new settings made impossible to cut stays editable, so that it can be corrected step by step. */
function validateEdit(design, editedDesign, measure) {
  const error = validateDesign(editedDesign, measure);
  return error && validateDesign(design, measure) ? validateTopSize(editedDesign, measure) : error;
}

/** The project's design, or a starter that is not saved until it is changed. Each edit saves itself. */
export function usePlanDesign(projectId) {
  const store = useRecordStore();
  const measure = useMeasure();
  const { showToast } = useFeedback();
  const { saveDesign, cancelSave } = useDesignSaver(projectId);
  const savedDesign = useRecord('quiltPlans', projectId)?.design;
  const [unsavedDesign, setUnsavedDesign] = useState(null);
  const [{ past, future }, setHistory] = useState({ past: [], future: [] });
  const [initialDesign] = useState(() => {
    const { finishedWidthIn: widthIn, finishedLengthIn: lengthIn } = store.getRecord('projects', projectId);
    return savedDesign ?? createStarterDesign({ widthIn, lengthIn }, measure);
  });

  // Each write stores a copy of the design. Keying on its JSON keeps one object, so nothing is recomputed.
  const designJson = JSON.stringify(unsavedDesign ?? savedDesign ?? initialDesign);
  const design = useMemo(() => JSON.parse(designJson), [designJson]);

  async function replaceDesign(nextDesign) {
    setUnsavedDesign(nextDesign);
    if (await saveDesign(nextDesign)) setUnsavedDesign(current => (current === nextDesign ? null : current));
  }

  const editDesign = useStableCallback(edit => {
    const editedDesign = applyEdit(design, edit, measure);
    const error = validateEdit(design, editedDesign, measure);
    if (error) {
      showToast(error);
      return;
    }
    if (!isSameDesign(design, editedDesign))
      setHistory({ past: [design, ...past].slice(0, MAX_UNDO_COUNT), future: [] });
    replaceDesign(editedDesign);
  });

  function undoEdit() {
    setHistory({ past: past.slice(1), future: [design, ...future] });
    replaceDesign(past[0]);
  }

  function redoEdit() {
    setHistory({ past: [design, ...past], future: future.slice(1) });
    replaceDesign(future[0]);
  }

  return {
    design,
    editDesign,
    undoEdit,
    redoEdit,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    cancelSave,
  };
}
