import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { sortDescending } from '../utils/storage/sortRecords.js';
import { AppContext } from './useServices.js';

export function useRecordStore() {
  return useContext(AppContext).recordStore;
}

export function useRecordStoreState(selector) {
  return useStore(useRecordStore().state, selector);
}

export function useRecords(collection) {
  const store = useRecordStore();
  return useRecordStoreState(() => store.listRecords(collection));
}

/** Returns null when `id` is missing or names no record. */
export function useRecord(collection, id) {
  const store = useRecordStore();
  return useRecordStoreState(() => store.getRecord(collection, id));
}

export function useRecordCount(collection) {
  const store = useRecordStore();
  return useRecordStoreState(() => store.countRecords(collection));
}

/** The records of `collection` that belong to a project, newest first. */
export function useProjectRecords(collection, projectId) {
  const records = useRecords(collection);
  return useMemo(
    () =>
      sortDescending(
        records.filter(record => record.projectId === projectId),
        'createdAt',
      ),
    [records, projectId],
  );
}

/** All projects, most recently updated first. */
export function useProjects() {
  const projects = useRecords('projects');
  return useMemo(() => sortDescending(projects, 'updatedAt'), [projects]);
}
