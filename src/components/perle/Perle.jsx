import { memo } from 'react';
import { View } from 'react-native';
import { PALETTE } from '../../constants/theme.js';

// Geometry is in hundredths of the ball's diameter.
const THREAD_RINGS = [
  { x: 112, y: 92, radii: [84, 94, 104, 114] },
  { x: 30, y: -22, radii: [108, 117] },
  { x: 6, y: 74, radii: [76, 86, 96] },
];

const MOODS = {
  happy: { eyeOffset: [0, 0], mouth: { x: 50, y: 62, radius: 9, side: 'Bottom' } },
  cheering: { eyeOffset: [0, -1], mouth: { x: 50, y: 61, radius: 14, side: 'Bottom' } },
  thinking: { eyeOffset: [3, -4], mouth: { x: 56, y: 64, radius: 5, side: 'Bottom' } },
  concerned: { eyeOffset: [0, 1], mouth: { x: 50, y: 78, radius: 9, side: 'Top' } },
};

function Circle({ x, y, radius, unit, style }) {
  const box = {
    left: (x - radius) * unit,
    top: (y - radius) * unit,
    width: 2 * radius * unit,
    height: 2 * radius * unit,
  };
  return <View style={[{ position: 'absolute', borderRadius: radius * unit }, box, style]} />;
}

/** The top or bottom part of a circle's outline. `depth` is the visible share of its diameter. */
function Arc({ x, y, radius, side, depth, color, unit }) {
  const diameter = 2 * radius * unit;
  const hiddenHeight = side === 'Bottom' ? diameter * (1 - depth) : 0;
  return (
    <View
      style={{
        position: 'absolute',
        overflow: 'hidden',
        left: (x - radius) * unit,
        top: (y - radius) * unit + hiddenHeight,
        width: diameter,
        height: diameter * depth,
      }}
    >
      <View
        style={{
          top: -hiddenHeight,
          height: diameter,
          borderRadius: diameter / 2,
          borderWidth: Math.max(1.5, 3 * unit),
          borderColor: color,
        }}
      />
    </View>
  );
}

/** Perle, the thread-ball guide. `size` is the ball's diameter, and `mood` a key of MOODS. */
export const Perle = memo(function Perle({ size = 64, mood = 'happy' }) {
  const unit = size / 100;
  const {
    eyeOffset: [eyeX, eyeY],
    mouth,
  } = MOODS[mood];
  const threadStyle = {
    borderWidth: Math.max(1, 1.6 * unit),
    borderColor: PALETTE.coralShade,
    opacity: 0.75,
  };

  return (
    <View aria-hidden style={{ width: 116 * unit, height: 104 * unit }}>
      <Arc x={94} y={84} radius={20} side="Bottom" depth={0.55} color={PALETTE.coral} unit={unit} />
      <View
        style={{
          width: size,
          height: size,
          borderRadius: size / 2,
          overflow: 'hidden',
          backgroundColor: PALETTE.coral,
        }}
      >
        {THREAD_RINGS.flatMap(({ x, y, radii }) =>
          radii.map(radius => (
            <Circle key={`${x}:${radius}`} x={x} y={y} radius={radius} unit={unit} style={threadStyle} />
          )),
        )}
        <View
          style={{
            position: 'absolute',
            left: 10 * unit,
            top: 38 * unit,
            width: 80 * unit,
            height: 42 * unit,
            borderRadius: 21 * unit,
            backgroundColor: PALETTE.coral,
          }}
        />
        {[-1, 1].flatMap(direction => [
          <Circle
            key={`cheek${direction}`}
            x={50 + 28 * direction}
            y={66}
            radius={6.5}
            unit={unit}
            style={{ backgroundColor: PALETTE.coralLight }}
          />,
          <Circle
            key={`eye${direction}`}
            x={50 + 16 * direction + eyeX}
            y={53 + eyeY}
            radius={6}
            unit={unit}
            style={{ backgroundColor: PALETTE.ink }}
          />,
          <Circle
            key={`highlight${direction}`}
            x={52 + 16 * direction + eyeX}
            y={51 + eyeY}
            radius={2}
            unit={unit}
            style={{ backgroundColor: PALETTE.white }}
          />,
        ])}
        <Arc {...mouth} depth={0.36} color={PALETTE.ink} unit={unit} />
      </View>
    </View>
  );
});
