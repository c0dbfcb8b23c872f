/** A fault in an imported file or in one of its rows. `message` is shown to the user. */
export class CsvError extends Error {
  constructor(message) {
    super(message);
    this.name = 'CsvError';
  }
}

const MAX_QUOTED_LENGTH = 30;

/** Quotes a cell's text for an error message. */
export function quoteCell(text) {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
