/** The browser's `blur` service component (see src/utils/device/BlurOverlay.jsx). */
export function BlurOverlay({ radius }) {
  return (
    <div data-testid="blur" style={{ position: 'absolute', inset: 0, backdropFilter: `blur(${radius}px)` }} />
  );
}
