/** `projectProperty` names the project property that fills the field. */
export const QUILT_SIZE_FIELDS = [
  {
    name: 'widthIn',
    type: 'length',
    label: 'Finished width',
    default: 60,
    projectProperty: 'finishedWidthIn',
  },
  {
    name: 'lengthIn',
    type: 'length',
    label: 'Finished length',
    default: 80,
    projectProperty: 'finishedLengthIn',
  },
];

export const BINDING_STRIP_FIELD = {
  name: 'stripWidthIn',
  type: 'length',
  label: 'Cut strip width',
  default: 2.5,
  min: 0.75,
  max: 8,
};
