const STORE_NAME = 'blobs';

/** Opens an IndexedDB database of `{ path, blob }` rows. */
export async function openBlobDatabase(name) {
  const database = await new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  function runRequest(mode, createRequest) {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, mode);
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    listRows: () => runRequest('readonly', store => store.getAll()),
    putRow: row => runRequest('readwrite', store => store.put(row)),
    deleteRow: path => runRequest('readwrite', store => store.delete(path)),
  };
}
