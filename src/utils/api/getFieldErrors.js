/** Maps the dotted path of each invalid field in `zodError` to its first message. */
export function getFieldErrors(zodError) {
  const errors = {};
  for (const { path, message } of zodError.issues) errors[path.join('.')] ??= message;
  return errors;
}
