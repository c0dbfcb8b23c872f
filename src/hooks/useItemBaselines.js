import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** The `itemBaselines` of refreshListedItems.js. Focus clears them, as the list may have been edited since. */
export function useItemBaselines() {
  const navigation = useNavigation();
  const [baselines] = useState(() => new Map());
  useEffect(() => navigation.addListener('focus', () => baselines.clear()), [navigation, baselines]);
  return baselines;
}
