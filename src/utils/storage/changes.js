/** A change is `{ collection, id, record }`. A null record deletes. */
export const putRecord = (collection, record) => ({ collection, id: record.id, record });
export const deleteRecord = (collection, id) => ({ collection, id, record: null });

/** Returns a version 4 UUID. Record ids are not secrets, and Hermes has no `crypto`. */
export function createId() {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder => {
    const nibble = Math.floor(Math.random() * 16);
    return (placeholder === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
