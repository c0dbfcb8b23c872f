const AMOUNT_PATTERN =
  /\b(how (much|many|big|large|wide|long)|(what|which) (\w+ )?(size|sizes|length|dimensions)|calculate|figure out|work out|(yardage|meterage|amount) (for|of|do|is|to|needed)|estimate|math|convert|enough (for|to))\b/;
const CHOICE_PATTERN =
  /\b((which|what) (batting|wadding|\w+ (do|should) i use)|best|kind|type|recommend|good|colou?rs?)\b|^\D*\b(batting|wadding) for\b\D*$|\bwhat should the \w+ be\b/;
const DEFINITION_PATTERN =
  /^(whats|what is|what are) ((in )?an? [a-z]|meant |the .* method|\w+( \w+)?( \?)?$)/;
const ADVICE_PATTERN = new RegExp(
  [
    CHOICE_PATTERN.source,
    String.raw`\b(why|which|where|explain|better|mean|means|difference|tips?|versus|vs|wrong|fix)\b`,
    String.raw`\bhow (do|does|to|can|should|would)\b`,
    String.raw`^(should|can|could|is|are|does|do|when)\b(?! (you|the \w+ too)\b)`,
    DEFINITION_PATTERN.source,
  ].join('|'),
);
const CONTINUATION_PATTERN =
  /^(ok |okay )?(and|also|now|then|or|actually)\b|\b(instead(?! of)|(too|as well)( please)?( \W)?$|same (quilt|top|size|thing|question|for|again)|(what|how) about|what if)\b/;
const CONFIRMATION_PATTERN = /^(yes|yeah|yep|ok|okay|sure|go (on|ahead)|ignore|leave|skip|never mind)\b/;

/** Returns what kind of question `tokens` are, whatever their subject. */
export function readQuestionForm(tokens) {
  const text = tokens.map(token => token.text).join(' ');
  const asksForAmount = AMOUNT_PATTERN.test(text);
  return {
    asksForAmount,
    asksForAdvice: !asksForAmount && ADVICE_PATTERN.test(text),
    asksForChoice: !asksForAmount && CHOICE_PATTERN.test(text),
    asksForDefinition: DEFINITION_PATTERN.test(text),
    asksForWidth: /\b(how wide|what width)\b/.test(text),
    continuesEarlier: CONTINUATION_PATTERN.test(text),
    confirms: CONFIRMATION_PATTERN.test(text),
  };
}
