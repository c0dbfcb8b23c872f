import { fromByteArray, toByteArray } from 'base64-js';
import { createHandoverPdf } from '../../../src/utils/finishing/handoverPdf.js';
import { createHandoverRequest } from '../../support/handoverRequest.js';

/** Resolves to the PDF in base64. */
export async function main({ fonts, options }) {
  const readFont = async fontName => toByteArray(fonts[fontName]);
  const { bytes } = await createHandoverPdf({ ...createHandoverRequest(options), readFont });
  return fromByteArray(bytes);
}
