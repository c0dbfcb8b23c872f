export function createTestBackendServices() {
  return {};
}
