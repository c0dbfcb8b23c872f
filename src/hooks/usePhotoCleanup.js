import { useEffect } from 'react';
import { startPhotoCleanup } from '../utils/photos/photoCleanup.js';

/** Deletes photo files that no record refers to. Receives the value of AppContext. */
export function usePhotoCleanup({ services, recordStore }) {
  useEffect(() => startPhotoCleanup(services, recordStore), [services, recordStore]);
}
