import { PDFString } from 'pdf-lib';

const SERIF_SYMBOLIC_FLAGS = 6;

/**
 * Chinese, Japanese and Korean fonts are too large to bundle. PDF predefines these character collections, and
 * a viewer draws them with a font of its own. Each character that `pattern` matches is one em wide.
 */
const CJK_COLLECTIONS = {
  chinese: {
    pattern: /[\u4e00-\u9fa5]/,
    fontName: 'STSong-Light',
    ordering: 'GB1',
    encoding: 'UniGB-UCS2-H',
  },
  japanese: {
    pattern: /[\u3000-\u3015\u3041-\u3094\u30a1-\u30fe\u4e00-\u9fa5\uff01-\uff5e]/,
    fontName: 'HeiseiMin-W3',
    ordering: 'Japan1',
    encoding: 'UniJIS-UCS2-H',
  },
  korean: {
    pattern: /[\uac00-\ud7a3]/,
    fontName: 'HYSMyeongJo-Medium',
    ordering: 'Korea1',
    encoding: 'UniKS-UCS2-H',
  },
};

export const hasKana = text => /[\u3041-\u30fe]/.test(text);

function registerFont({ context }, { fontName, ordering, encoding }) {
  const registerDictionary = entries => context.register(context.obj(entries));
  const descriptor = registerDictionary({
    Type: 'FontDescriptor',
    FontName: fontName,
    Flags: SERIF_SYMBOLIC_FLAGS,
    FontBBox: [0, -120, 1000, 880],
    ItalicAngle: 0,
    Ascent: 880,
    Descent: -120,
    CapHeight: 880,
    StemV: 80,
  });
  const cidFont = registerDictionary({
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont: fontName,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(ordering), Supplement: 2 },
    FontDescriptor: descriptor,
  });
  return registerDictionary({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: fontName,
    Encoding: encoding,
    DescendantFonts: [cidFont],
  });
}

/** The typeface (see fonts.js) of `language`, a key of CJK_COLLECTIONS. It joins `document` only when drawn. */
export function createCjkTypeface(document, language) {
  const collection = CJK_COLLECTIONS[language];
  let fontRef;
  return {
    name: collection.fontName,
    getFontRef() {
      fontRef ??= registerFont(document, collection);
      return fontRef;
    },
    hasCharacter: character => collection.pattern.test(character),
    getAdvance: () => 1,
    encodeCharacter: character => character.charCodeAt(0).toString(16).padStart(4, '0'),
  };
}
