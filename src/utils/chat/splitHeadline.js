const HEADLINE_PATTERN = /^(.{0,79}[^.!?:\s])\n+([\s\S]+)$/;

/** A first line of up to 80 characters without closing punctuation is the `headline` of a reply. */
export function splitHeadline(text) {
  const [, headline = null, body = text] = text.match(HEADLINE_PATTERN) ?? [];
  return { headline, body };
}
