/** `[pattern, state]` for the words after a size. The first match decides. */
const RULES_AFTER = [
  // "5 in squares finish at what?"
  [/^(square|strip|piece|rectangle|block)s? (will )?(finish(es)?|end up|be (once|after|when))\b/, 'cut'],
  [/^(when|once|after) (its |theyre |they are )?(sewn|sewing|finished|done)\b/, 'finished'],
  [/^(\w+ )?(\( )?finished\b(?! (at|size is))/, 'finished'],
  [/^(\w+ )?in (the|my) finished (quilt|top|block)\b/, 'finished'],
  [
    /^(\w+ )?(\( |, )?(unfinished|raw|(including|with) (the )?seams?|before( \w+){0,2} sew\w*)\b|^cut\b/,
    'cut',
  ],
];

/** The same for the words before it. */
const RULES_BEFORE = [
  [/\bfinish(ed|es|ing)?( (at|to|size|width|of|is|as|:))*$/, 'finished'],
  [/\b(unfinished( \w+){0,2}|(trim\w*|squareup)( \w+){0,2} to|cut (at|size( is| of)?))$/, 'cut'],
  [/\b(sashing|borders?|squares?|blocks?|strips?)( is| are)? cut$/, 'cut'],
];

const findState = (rules, text) => rules.find(([pattern]) => pattern.test(text))?.[1];

/** Returns 'finished' or 'cut' when the words around a size say whether it includes seams. */
export const readSeamState = (textBefore, textAfter) =>
  findState(RULES_AFTER, textAfter) ?? findState(RULES_BEFORE, textBefore);
