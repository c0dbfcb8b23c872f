/** Returns a function that applies each `[source, replacement]` of `rules` to whole words of a text, in order. */
export function createRewriter(rules) {
  const compile = (source, flags) => new RegExp(`\\b(?:${source})\\b`, flags);
  const compiledRules = rules.map(([source, replacement]) => [compile(source, 'g'), replacement]);
  // Most texts match no rule, and one test is far cheaper than a replacement for each.
  const anyRulePattern = compile(rules.map(([source]) => source).join('|'));

  return text =>
    anyRulePattern.test(text)
      ? compiledRules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
      : text;
}
