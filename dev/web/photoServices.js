export function createBrowserPhotoServices() {
  return {};
}
