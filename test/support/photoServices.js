export function createTestPhotoServices() {
  return {};
}
