import { BlurView } from '@react-native-community/blur';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Image, Platform } from 'react-native';
import { BlurOverlay } from './BlurOverlay.jsx';

async function renderOverlay({ reducesTransparency }) {
  AccessibilityInfo.isReduceTransparencyEnabled.mockResolvedValue(reducesTransparency);
  render(<BlurOverlay uri="file:///photo.jpg" radius={6} />);
  await act(async () => {});
}

test('Android’s blur has no tint', async () => {
  await renderOverlay({ reducesTransparency: false });
  expect(screen.UNSAFE_getByType(BlurView).props.overlayColor).toBe(
    Platform.select({ android: 'transparent' }),
  );
});

test('under Reduce Transparency the image itself is blurred', async () => {
  await renderOverlay({ reducesTransparency: true });
  expect(screen.UNSAFE_getByType(Image).props.blurRadius).toBe(6);
});
