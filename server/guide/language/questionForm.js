import { joinTokens } from './tokenize.js';

const AMOUNT_PATTERN =
  /\b(how (much|many|big|large|wide|long)|(what|which) (\w+ )?(size|sizes|length|dimensions)|(good|best) size|calculate|figure out|work out|(yardage|meterage|amount) (for|of|do|is|to|needed)|estimate|math|convert|enough (for|to))\b/;
const CHOICE_PATTERN =
  /\b((which|what) (batting|wadding|batt|filling|\w+ (do|should) i use)|best|kind|type|recommend|good|colou?rs?)\b|^\D*\b(batting|wadding) for\b\D*$|\bwhat should the \w+ be\b/;
const DEFINITION_PATTERN =
  /^(whats|what is|what are) ((in )?an? [a-z]|meant |the .* method|\w+( \w+)?( \?)?$)/;
const EXPLANATION_PATTERN = new RegExp(
  [
    CHOICE_PATTERN.source,
    String.raw`\b(why|which|where|explain|better|mean|means|difference|tips?|versus|vs|wrong|fix)\b`,
    String.raw`\bhow (do|does|to|can|should|would)\b`,
    DEFINITION_PATTERN.source,
  ].join('|'),
);
const YES_OR_NO_PATTERN = /^(should|can|could|is|are|does|do|when)\b(?! (you|the \w+ too)\b)/;
const CONTINUATION_PATTERN =
  /^(ok |okay )?(and|also|now|then|or|actually)\b|\b(instead(?! of)|(too|as well)( please)?( \W)?$|same (quilt|top|size|thing|question|for|again)|(what|how) about|what if|(yards|meters|metres|strips) is that)\b/;
const CONFIRMATION_PATTERN = /^(yes|yeah|yep|ok|okay|sure|go (on|ahead)|ignore|leave|skip|never mind)\b/;

/** Returns what kind of question `tokens` are, whatever their subject. */
export function readQuestionForm(tokens) {
  const text = joinTokens(tokens);
  const asksForAmount = AMOUNT_PATTERN.test(text);
  const asksForExplanation = !asksForAmount && EXPLANATION_PATTERN.test(text);
  return {
    asksForAmount,
    asksForExplanation,
    asksForAdvice: asksForExplanation || (!asksForAmount && YES_OR_NO_PATTERN.test(text)),
    asksForChoice: !asksForAmount && CHOICE_PATTERN.test(text),
    asksForDefinition: DEFINITION_PATTERN.test(text),
    asksForWidth: /\b(how wide|what width)\b/.test(text),
    continuesEarlier: CONTINUATION_PATTERN.test(text),
    confirms: CONFIRMATION_PATTERN.test(text),
  };
}
