const DEFAULTS = { fontScale: 1, cameraPermission: 'granted', libraryPermission: 'granted' };

export function readDevSetting(name) {
  return JSON.parse(localStorage.getItem(`dev.${name}`)) ?? DEFAULTS[name];
}

export function writeDevSetting(name, value) {
  localStorage.setItem(`dev.${name}`, JSON.stringify(value));
}
