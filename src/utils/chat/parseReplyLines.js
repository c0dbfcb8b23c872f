const BULLET_PREFIX = /^[•-] /;
const HEADLINE_PATTERN = /^.{0,79}[^.!?:]$/;

/**
 * Splits a plain-text reply into `[{ type, text }]`, where `type` is 'headline', 'bullet' or 'paragraph'. A
 * headline is the first of several lines, with at most 80 characters and no closing punctuation.
 */
export function parseReplyLines(replyText) {
  const lines = replyText
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  return lines.map((text, index) => {
    if (BULLET_PREFIX.test(text)) return { type: 'bullet', text: text.replace(BULLET_PREFIX, '') };
    const isHeadline = index === 0 && lines.length > 1 && HEADLINE_PATTERN.test(text);
    return { type: isHeadline ? 'headline' : 'paragraph', text };
  });
}
