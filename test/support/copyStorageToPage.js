/** Copies every entry of an in-memory `storage` into the app's storage in `page`. Reload the page to read them. */
export async function copyStorageToPage(storage, page) {
  const entries = await storage.getMany(await storage.getAllKeys());
  await page.evaluate(values => window.piecewiseDev.services.storage.setMany(values), entries);
}
