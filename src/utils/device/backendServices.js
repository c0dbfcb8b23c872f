export function createBackendServices() {
  return {};
}
