import { DEFAULT_SETTINGS, SETTINGS_ID } from '../../constants/settings.js';
import { putRecord } from '../storage/changes.js';

/** `records` is the record store or a transaction. */
export function getSettings(records) {
  return records.getRecord('settings', SETTINGS_ID) ?? DEFAULT_SETTINGS;
}

export function updateSettings(transaction, values) {
  return [putRecord('settings', { ...getSettings(transaction), ...values, id: SETTINGS_ID })];
}
