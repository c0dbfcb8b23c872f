/** A diagram of `widthIn` × `lengthIn`, labeled with both sizes. */
export function createSizedDiagram({ widthIn, lengthIn, ...diagram }, measure) {
  return {
    width: widthIn,
    height: lengthIn,
    labels: { top: measure.formatLength(widthIn), left: measure.formatLength(lengthIn) },
    ...diagram,
  };
}
