import { BlurView } from '@react-native-community/blur';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Image, Platform, StyleSheet } from 'react-native';

// Android tints the blur unless its overlay is transparent, which would change the values on show.
const PLATFORM_PROPS = Platform.select({ android: { overlayColor: 'transparent' } });

function useReduceTransparency() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceTransparencyEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceTransparencyChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** The `blur` service's component. It fills a parent that shows the photo at `uri`, and blurs it by `radius` points. */
export function BlurOverlay({ uri, radius }) {
  // Under iOS Reduce Transparency, a BlurView is a flat color.
  if (useReduceTransparency())
    return <Image source={{ uri }} blurRadius={radius} style={StyleSheet.absoluteFill} />;
  return (
    <BlurView blurType="light" blurAmount={radius} style={StyleSheet.absoluteFill} {...PLATFORM_PROPS} />
  );
}
