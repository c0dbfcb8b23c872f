import { useCallback, useEffect, useRef, useState } from 'react';
import { describePhotoAccess, isSourceUsable } from '../utils/photos/photoAccess.js';
import { getPhotoErrorMessage } from '../utils/photos/photoError.js';
import { useAppStateChange } from './useAppStateChange.js';
import { useFeedback } from './useFeedback.js';
import { useServices } from './useServices.js';

const SOURCES = [
  { source: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { source: 'library', label: 'Choose a photo', icon: 'image-outline' },
];

function usePermissionStatuses() {
  const { permissions } = useServices();
  const [statuses, setStatuses] = useState({ camera: 'undetermined', library: 'undetermined' });

  const updateStatus = useCallback((source, status) => {
    // Android reports a refusal only to a request, so a later check must not erase it.
    if (status !== 'undetermined') setStatuses(current => ({ ...current, [source]: status }));
  }, []);
  const refreshStatuses = useCallback(() => {
    SOURCES.forEach(async ({ source }) => updateStatus(source, await permissions.checkPermission(source)));
  }, [permissions, updateStatus]);

  useEffect(refreshStatuses, [refreshStatuses]);
  useAppStateChange('active', refreshStatuses);
  return [statuses, updateStatus];
}

/**
 * Gets a photo from the camera or the library, and passes `{ uri, mimeType }` to the async `onPick`, which
 * owns that temporary file. A rejection of `onPick` is shown like any other failure. Returns:
 *   sourceActions  Button props for the camera and the library, each disabled when it cannot be used
 *   choosePhoto()  asks which source to use, if there is a choice, and picks from it
 *   canPick        false when neither source can be used
 *   notice         Banner props for the last failure or a missing permission, or null
 *   runPhotoTask   runs another async photo task, such as a crop, and shows its failure in `notice`
 */
export function usePhotoPicker(onPick) {
  const { permissions, photos } = useServices();
  const { showPrompt } = useFeedback();
  const [statuses, updateStatus] = usePermissionStatuses();
  const [error, setError] = useState(null);
  const isBusyRef = useRef(false);

  async function runPhotoTask(task) {
    // The native picker and cropper each hold a single callback.
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setError(null);
    try {
      await task();
    } catch (taskError) {
      console.warn('Photo task failed', taskError);
      setError(taskError);
    } finally {
      isBusyRef.current = false;
    }
  }

  const pickPhoto = source =>
    runPhotoTask(async () => {
      const status = await permissions.requestPermission(source);
      updateStatus(source, status);
      const pickedPhoto = status === 'granted' ? await photos.pickPhoto(source) : null;
      if (pickedPhoto) await onPick(pickedPhoto);
    });

  const usableSources = SOURCES.filter(({ source }) => isSourceUsable(statuses[source]));

  async function choosePhoto() {
    const actions = usableSources.map(({ source, ...button }) => ({
      ...button,
      value: source,
      variant: 'outline',
      style: { width: '100%' },
    }));
    const source =
      actions.length > 1
        ? await showPrompt({ title: 'New photo', actions: [...actions, { label: 'Cancel', value: null }] })
        : actions[0]?.value;
    if (source) await pickPhoto(source);
  }

  const problem = error
    ? { text: getPhotoErrorMessage(error), canOpenSettings: error.code === 'permission' }
    : describePhotoAccess(statuses);
  const settingsAction = { label: 'Open Settings', onPress: () => runPhotoTask(permissions.openSettings) };

  return {
    sourceActions: SOURCES.map(({ source, ...button }) => ({
      ...button,
      disabled: !isSourceUsable(statuses[source]),
      onPress: () => pickPhoto(source),
    })),
    choosePhoto,
    canPick: usableSources.length > 0,
    notice: problem && {
      tone: error ? 'danger' : 'warning',
      text: problem.text,
      action: problem.canOpenSettings ? settingsAction : undefined,
    },
    runPhotoTask,
  };
}
