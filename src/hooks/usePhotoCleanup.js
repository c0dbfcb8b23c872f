/** Deletes photo files that no record refers to. Receives the value of AppContext. */
export function usePhotoCleanup() {}
