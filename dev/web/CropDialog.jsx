import { useRef, useState } from 'react';
import { showSystemDialog } from './showSystemDialog.jsx';

const MIN_SIZE_PERCENT = 5;
const EDGE_LABELS = { left: 'Left edge', right: 'Right edge', top: 'Top edge', bottom: 'Bottom edge' };

function getPointerPosition({ currentTarget, clientX, clientY }) {
  const bounds = currentTarget.getBoundingClientRect();
  const convertToPercent = fraction => Math.round(100 * Math.min(Math.max(fraction, 0), 1));
  return {
    x: convertToPercent((clientX - bounds.left) / bounds.width),
    y: convertToPercent((clientY - bounds.top) / bounds.height),
  };
}

function CropForm({ uri, initialEdges, onClose }) {
  const [edges, setEdges] = useState(initialEdges);
  const anchorRef = useRef(null);
  const { left, top, right, bottom } = edges;

  function startDrag(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    anchorRef.current = getPointerPosition(event);
  }

  function updateDrag(event) {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const anchor = anchorRef.current;
    const { x, y } = getPointerPosition(event);
    setEdges({
      left: Math.min(anchor.x, x),
      top: Math.min(anchor.y, y),
      right: Math.max(anchor.x, x),
      bottom: Math.max(anchor.y, y),
    });
  }

  return (
    <>
      <p>Drag across the part to keep, or move its edges.</p>
      <div className="crop-area" onPointerDown={startDrag} onPointerMove={updateDrag}>
        <img src={uri} alt="" draggable={false} />
        <div className="crop-frame" style={{ inset: `${top}% ${100 - right}% ${100 - bottom}% ${left}%` }} />
      </div>
      {Object.entries(EDGE_LABELS).map(([edge, label]) => (
        <label key={edge}>
          {label}
          <input
            type="range"
            value={edges[edge]}
            onChange={event => setEdges({ ...edges, [edge]: event.target.valueAsNumber })}
          />
        </label>
      ))}
      <footer>
        <button onClick={() => onClose(null)}>Cancel</button>
        <button
          disabled={Math.min(right - left, bottom - top) < MIN_SIZE_PERCENT}
          onClick={() => onClose(edges)}
        >
          Choose
        </button>
      </footer>
    </>
  );
}

/** Resolves to the chosen `{ left, top, right, bottom }`, as percentages from the top left, or to null. */
export function showCropDialog(uri, initialEdges) {
  return showSystemDialog('Crop to the fabrics', close => (
    <CropForm uri={uri} initialEdges={initialEdges} onClose={close} />
  ));
}
