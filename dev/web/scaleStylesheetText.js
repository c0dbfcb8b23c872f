/** Imitates a phone's text size setting by scaling the font sizes that StyleSheet.create has registered. */
export function scaleStylesheetText(fontScale) {
  if (fontScale === 1) return;
  const classRules = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule.selectorText?.startsWith('.r-'));
  for (const { style } of classRules) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style[property].endsWith('px')) style[property] = `${parseFloat(style[property]) * fontScale}px`;
    }
  }
}
