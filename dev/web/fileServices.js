export function createBrowserFileServices() {
  return {};
}
