import fontkit from '@pdf-lib/fontkit';
import { FONTS } from '../../constants/theme.js';
import { createCjkTypeface, hasKana } from './cjkTypefaces.js';

/** Printed in place of a character that no typeface has. */
const MISSING_GLYPH = '□';

/** Control characters, soft hyphens, zero-width and direction marks, and variation selectors. */
const INVISIBLE_CHARACTERS =
  /[^\n -~\u00a0-\uffff]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|[\ufe00-\ufe0f]/g;

// pdf-lib applies no glyph positioning, and text is encoded one character at a time, so these would only cost time.
const DISABLED_FEATURES = ['ccmp', 'locl', 'liga', 'frac', 'numr', 'dnom', 'kern', 'mark', 'mkmk'];

/** Composes accents, turns every line break into \n and every tab into a space, and drops invisible characters. */
export function normalizePrintedText(text) {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '');
}

/** A typeface is `{ name, getFontRef(), hasCharacter(character), getAdvance(character), encodeCharacter(character) }`. */
async function embedTypeface(document, name, fontBytes) {
  const metrics = fontkit.create(fontBytes);
  const features = Object.fromEntries(DISABLED_FEATURES.map(tag => [tag, false]));
  const pdfFont = await document.embedFont(fontBytes, { subset: true, features });
  return {
    name,
    getFontRef: () => pdfFont.ref,
    hasCharacter: character => metrics.hasGlyphForCodePoint(character.codePointAt(0)),
    getAdvance: character =>
      metrics.glyphForCodePoint(character.codePointAt(0)).advanceWidth / metrics.unitsPerEm,
    encodeCharacter: character => pdfFont.encodeText(character).asString(),
  };
}

/** Embeds the app's fonts in the pdf-lib `document`. `readFont(fontName)` resolves to the bytes of one. */
export async function embedFonts(document, readFont) {
  document.registerFontkit(fontkit);
  const typefaces = {};
  for (const [fontKey, fontName] of Object.entries(FONTS)) {
    typefaces[fontKey] = await embedTypeface(document, fontName, await readFont(fontName));
  }
  const [chinese, japanese, korean] = ['chinese', 'japanese', 'korean'].map(language =>
    createCjkTypeface(document, language),
  );
  const glyphCache = new Map();
  const missingCharacters = new Set();

  function findGlyph(character, candidates) {
    const typeface = candidates.find(candidate => candidate.hasCharacter(character));
    if (typeface)
      return {
        character,
        typeface,
        advance: typeface.getAdvance(character),
        hexCode: typeface.encodeCharacter(character),
      };
    missingCharacters.add(character);
    return findGlyph(MISSING_GLYPH, candidates);
  }

  /** Returns a glyph `{ character, typeface, advance, hexCode }` for each character of one line. `advance` is in ems. */
  function shapeText(text, fontKey) {
    // Japanese draws some Han characters differently from Chinese.
    const hanTypeface = hasKana(text) ? japanese : chinese;
    // The sans family covers more characters than the serif.
    const candidates = [typefaces[fontKey], typefaces.semibold, hanTypeface, japanese, korean];
    return Array.from(text, character => {
      const cacheKey = fontKey + hanTypeface.name + character;
      if (!glyphCache.has(cacheKey)) glyphCache.set(cacheKey, findGlyph(character, candidates));
      return glyphCache.get(cacheKey);
    });
  }

  return { shapeText, listMissingCharacters: () => [...missingCharacters] };
}
