import { startTransition, useMemo, useRef, useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecord, useRecordStore } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { applyEdit, createStarterDesign, isSameDesign } from '../../utils/plan/designEdits.js';
import { validateTopSize } from '../../utils/plan/quiltSize.js';
import { createStarterFabrics } from '../../utils/plan/starterFabrics.js';
import { validateDesign } from '../../utils/plan/validateDesign.js';
import { useDesignSaver } from './useDesignSaver.js';

const MAX_UNDO_COUNT = 100;

/** A design that new settings made impossible to cut stays editable, so that it can be corrected step by step. */
function validateEdit(design, editedDesign, measure) {
  const error = validateDesign(editedDesign, measure);
  return error && validateDesign(design, measure) ? validateTopSize(editedDesign, measure) : error;
}

/**
 * The project's design, or a starter that is not saved until it is changed. `editDesign` takes an edit, or a function
 * from the latest design to an edit. Each edit saves itself.
 */
export function usePlanDesign(projectId) {
  const store = useRecordStore();
  const measure = useMeasure();
  const { showToast } = useFeedback();
  const { saveDesign, cancelSave } = useDesignSaver(projectId);
  const savedDesign = useRecord('quiltPlans', projectId)?.design;
  const [initialDesign] = useState(() => {
    if (savedDesign) return savedDesign;
    const { finishedWidthIn: widthIn, finishedLengthIn: lengthIn } = store.getRecord('projects', projectId);
    const fabrics = createStarterFabrics(store.listRecords('fabrics'), projectId);
    return { ...createStarterDesign({ widthIn, lengthIn }, measure), fabrics };
  });
  // Redrawing is a transition, so that it never blocks a tap. The ref lets that tap build on the one before.
  const [draft, setDraft] = useState({ unsavedDesign: null, past: [], future: [] });
  const draftRef = useRef(draft);
  const getDesign = ({ unsavedDesign }) => unsavedDesign ?? savedDesign ?? initialDesign;

  // Each write stores a copy of the design. Keying on its JSON keeps one object, so nothing is recomputed.
  const designJson = JSON.stringify(getDesign(draft));
  const design = useMemo(() => JSON.parse(designJson), [designJson]);

  function updateDraft(values) {
    draftRef.current = { ...draftRef.current, ...values };
    startTransition(() => setDraft(draftRef.current));
  }

  async function replaceDesign(unsavedDesign, history) {
    updateDraft({ unsavedDesign, ...history });
    const isSaved = await saveDesign(unsavedDesign);
    if (isSaved && draftRef.current.unsavedDesign === unsavedDesign) updateDraft({ unsavedDesign: null });
  }

  const editDesign = useStableCallback(edit => {
    const latestDesign = getDesign(draftRef.current);
    const editedDesign = applyEdit(
      latestDesign,
      typeof edit === 'function' ? edit(latestDesign) : edit,
      measure,
    );
    const error = validateEdit(latestDesign, editedDesign, measure);
    if (error) {
      showToast(error);
      return;
    }
    const past = [latestDesign, ...draftRef.current.past].slice(0, MAX_UNDO_COUNT);
    replaceDesign(editedDesign, isSameDesign(latestDesign, editedDesign) ? {} : { past, future: [] });
  });

  /** Moves one step from the `source` list of the history, 'past' or 'future', toward the `target` list. */
  function moveInHistory(source, target) {
    const [nextDesign, ...otherDesigns] = draftRef.current[source];
    if (!nextDesign) return;
    replaceDesign(nextDesign, {
      [source]: otherDesigns,
      [target]: [getDesign(draftRef.current), ...draftRef.current[target]],
    });
  }

  return {
    design,
    editDesign,
    undoEdit: () => moveInHistory('past', 'future'),
    redoEdit: () => moveInHistory('future', 'past'),
    canUndo: draft.past.length > 0,
    canRedo: draft.future.length > 0,
    cancelSave,
  };
}
