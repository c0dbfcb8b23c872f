export function createBrowserBackendServices() {
  return {};
}
