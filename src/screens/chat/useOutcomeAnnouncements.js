import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { CHAT_FAILURE_MESSAGES } from '../../constants/chat.js';
import { useRecordStore } from '../../hooks/useRecords.js';

function announceOutcomes({ changes }) {
  for (const { collection, record } of changes) {
    if (collection !== 'chatMessages' || !record) continue;
    const announcement = record.role === 'guide' ? record.text : CHAT_FAILURE_MESSAGES[record.failureCode];
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }
}

/** Makes a screen reader speak each reply or failure that arrives while the screen has focus. */
export function useOutcomeAnnouncements() {
  const recordStore = useRecordStore();
  useFocusEffect(useCallback(() => recordStore.subscribeToCommits(announceOutcomes), [recordStore]));
}
