import { decodePDFRawStream, PDFDocument, PDFName } from 'pdf-lib';
import { FONTS } from '../../src/constants/theme.js';
import { readFontAsset } from './fileServices.js';

export const readFont = async fontName => readFontAsset(fontName);

/** The bundled fonts by name, in base64, for a Hermes entry. */
export function readFontsAsBase64() {
  return Object.fromEntries(
    Object.values(FONTS).map(name => [name, Buffer.from(readFontAsset(name)).toString('base64')]),
  );
}

const decodeStream = stream => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
const decodeUtf16 = hex => Buffer.from(hex, 'hex').swap16().toString('utf16le');

/** Maps each code through the font's ToUnicode table. A predefined CJK font has none: its codes are UCS-2. */
function decodeText(hex, font) {
  const table = font.lookup(PDFName.of('ToUnicode'));
  if (!table) return decodeUtf16(hex);
  const entries = [...decodeStream(table).matchAll(/<(\w{4})> <(\w+)>/g)];
  const textByCode = new Map(entries.map(([, code, text]) => [parseInt(code, 16), decodeUtf16(text)]));
  return hex
    .match(/.{4}/g)
    .map(code => textByCode.get(parseInt(code, 16)))
    .join('');
}

/** Reads a PDF of utils/pdf back. Each page is `{ width, height, imageCount, text, runs: [{ text, x, y, size }] }`. */
export async function readPdfPages(bytes) {
  const document = await PDFDocument.load(new Uint8Array(bytes));
  return document.getPages().map(page => {
    const fonts = page.node.Resources().lookup(PDFName.of('Font'));
    const content = page.node
      .Contents()
      .asArray()
      .map(ref => decodeStream(document.context.lookup(ref)))
      .join('\n');
    const runs = [...content.matchAll(/\/(\S+) (\S+) Tf\n(\S+) (\S+) Td\n<(\w+)> Tj/g)].map(
      ([, fontName, size, x, y, hex]) => ({
        text: decodeText(hex, fonts.lookup(PDFName.of(fontName))),
        x: Number(x),
        y: Number(y),
        size: Number(size),
      }),
    );
    const imageCount = content.match(/ Do$/gm)?.length ?? 0;
    return { ...page.getSize(), imageCount, runs, text: runs.map(run => run.text.trim()).join(' ') };
  });
}
