export const PROJECT_STATUS_LABELS = {
  planning: 'Planning',
  piecing: 'Piecing',
  ready_for_longarm: 'Ready for longarm',
  finished: 'Finished',
};

export const PROJECT_SIZE_FIELDS = [
  { name: 'finishedWidthIn', type: 'length', label: 'Finished width' },
  { name: 'finishedLengthIn', type: 'length', label: 'Finished length' },
];

export const OVERHANG_ITEM_TEXT = 'Backing and batting 4 in larger on each side';

export const LONGARM_CHECKLIST = [
  'Press top and backing',
  'Square up',
  'Trim threads',
  OVERHANG_ITEM_TEXT,
  'Mark the top edge',
  'Stay-stitch edges if bias',
  'Note quilting preference',
];
