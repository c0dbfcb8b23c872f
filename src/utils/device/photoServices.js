export function createPhotoServices() {
  return {};
}
