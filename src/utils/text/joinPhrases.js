/** Joins `phrases` as "a, b and c". */
export function joinPhrases(phrases, conjunction = 'and') {
  if (phrases.length < 2) return phrases.join('');
  return `${phrases.slice(0, -1).join(', ')} ${conjunction} ${phrases[phrases.length - 1]}`;
}
