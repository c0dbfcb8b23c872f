export function createTestFileServices() {
  return {};
}
