/** The height of the layout at `index` together with the layouts that it is kept with. */
function getKeptHeight(layouts, index) {
  const { height, keepWithNext } = layouts[index];
  return keepWithNext && index + 1 < layouts.length ? height + getKeptHeight(layouts, index + 1) : height;
}

/** Splits `layouts`, each `{ height, keepWithNext?, startsPage? }`, into pages of `pageHeight`. */
export function paginateLayouts(layouts, pageHeight) {
  const pages = [[]];
  let usedHeight = 0;
  layouts.forEach((layout, index) => {
    const needsNewPage = layout.startsPage || usedHeight + getKeptHeight(layouts, index) > pageHeight;
    if (needsNewPage && usedHeight > 0 && !layouts[index - 1].keepWithNext) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(layout);
    usedHeight += layout.height;
  });
  return pages;
}
