export function getProjectSize(project) {
  return { widthIn: project.finishedWidthIn, lengthIn: project.finishedLengthIn };
}
