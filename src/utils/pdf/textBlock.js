import { LIGHT_COLORS } from '../../constants/theme.js';
import { normalizePrintedText } from './fonts.js';

const LINE_HEIGHT_RATIO = 1.3;
const BASELINE_RATIO = 0.98;
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

/** `font` is a key of FONTS and `size` is in points. A style may also have `align`: 'center' or 'right'. */
export const TEXT_STYLES = {
  title: { font: 'serif', size: 26, color: LIGHT_COLORS.text },
  answer: { font: 'serif', size: 17, color: LIGHT_COLORS.primary },
  heading: { font: 'serif', size: 13.5, color: LIGHT_COLORS.primary },
  body: { font: 'regular', size: 11, color: LIGHT_COLORS.text },
  strong: { font: 'semibold', size: 11, color: LIGHT_COLORS.text },
  caption: { font: 'regular', size: 9.5, color: LIGHT_COLORS.textMuted },
};

const sumAdvances = glyphs => glyphs.reduce((sum, glyph) => sum + glyph.advance, 0);

/** Returns the glyphs of `spans`, one array for each paragraph. */
function shapeParagraphs(spans, fonts) {
  const paragraphs = [[]];
  for (const { text, font } of spans) {
    const [firstLine, ...otherLines] = normalizePrintedText(text)
      .split('\n')
      .map(line => fonts.shapeText(line, font));
    paragraphs[paragraphs.length - 1].push(...firstLine);
    paragraphs.push(...otherLines);
  }
  return paragraphs;
}

/** Breaks `glyphs` into lines of at most `maxAdvance` ems: at a space, or inside a word that is longer than a line. */
function breakLines(glyphs, maxAdvance) {
  const lines = [];
  let lineStart = 0;
  let lastSpaceIndex = -1;
  let lineAdvance = 0;
  glyphs.forEach((glyph, index) => {
    if (glyph.character === ' ') lastSpaceIndex = index;
    lineAdvance += glyph.advance;
    if (lineAdvance <= maxAdvance || index === lineStart) return;
    const breaksAtSpace = lastSpaceIndex > lineStart;
    lines.push(glyphs.slice(lineStart, breaksAtSpace ? lastSpaceIndex : index));
    lineStart = breaksAtSpace ? lastSpaceIndex + 1 : index;
    lineAdvance = sumAdvances(glyphs.slice(lineStart, index + 1));
  });
  return [...lines, glyphs.slice(lineStart)];
}

/** Groups consecutive glyphs of one typeface. `offset` is the distance from the start of the line, in ems. */
function groupRuns(glyphs) {
  const runs = [];
  let offset = 0;
  for (const { hexCode, typeface, advance } of glyphs) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.typeface === typeface) lastRun.hexCodes += hexCode;
    else runs.push({ hexCodes: hexCode, typeface, offset });
    offset += advance;
  }
  return runs;
}

/**
 * Wrapped text. `content` is a string, or spans `[{ text, font? }]` that mix fonts in one paragraph.
 * Its layout also has `lineCount`.
 */
export function createText(content, { font, size, color, align = 'left' } = TEXT_STYLES.body) {
  const spans = (Array.isArray(content) ? content : [{ text: content }]).map(span => ({ font, ...span }));
  let paragraphs;
  return {
    layOut(width, fonts) {
      // Fitting one page lays a block out at several widths.
      paragraphs ??= shapeParagraphs(spans, fonts);
      const lines = paragraphs.flatMap(glyphs => breakLines(glyphs, width / size));
      return {
        height: lines.length * size * LINE_HEIGHT_RATIO,
        lineCount: lines.length,
        draw(canvas, x, y) {
          lines.forEach((glyphs, lineIndex) => {
            const lineX = x + (width - sumAdvances(glyphs) * size) * ALIGNMENT_FACTORS[align];
            const baseline = y + size * (lineIndex * LINE_HEIGHT_RATIO + BASELINE_RATIO);
            for (const { hexCodes, typeface, offset } of groupRuns(glyphs)) {
              canvas.drawGlyphs(hexCodes, lineX + offset * size, baseline, { typeface, size, color });
            }
          });
        },
      };
    },
  };
}
