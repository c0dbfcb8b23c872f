export function createFileServices() {
  return {};
}
