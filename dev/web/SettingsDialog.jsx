import { readDevSetting, writeDevSetting } from './devSettings.js';
import { showSystemDialog } from './showSystemDialog.jsx';

const PERMISSION_LABELS = { cameraPermission: 'Camera', libraryPermission: 'Photos' };

/** Stands in for the app's page in the phone's Settings. */
export async function showSettingsDialog() {
  await showSystemDialog('Allow Piecewise to access', close => (
    <>
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            defaultChecked={readDevSetting(name) === 'granted'}
            onChange={event => writeDevSetting(name, event.target.checked ? 'granted' : 'blocked')}
          />
        </label>
      ))}
      <footer>
        <button onClick={() => close(null)}>Back to Piecewise</button>
      </footer>
    </>
  ));
  // react-native-web's AppState reports this as a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}
