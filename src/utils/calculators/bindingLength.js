/** Extra binding for the four miters and the final join. */
const BINDING_EXTRA_IN = 12;

export function getBindingLengthIn({ widthIn, lengthIn }) {
  return 2 * (widthIn + lengthIn) + BINDING_EXTRA_IN;
}

export function createBindingLengthStep(quilt, { formatLength }) {
  return {
    text: `2 × (${formatLength(quilt.widthIn)} + ${formatLength(quilt.lengthIn)}), plus ${formatLength(BINDING_EXTRA_IN)} for corners and closing`,
    result: formatLength(getBindingLengthIn(quilt)),
  };
}
