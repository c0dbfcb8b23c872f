import { COLORWAYS } from '../../constants/theme.js';
import { QuiltBlock } from '../drawing/QuiltBlock.jsx';

const BLOCKS = [
  { motif: 'star', colors: COLORWAYS.sunrise },
  { motif: 'pinwheel', colors: COLORWAYS.orchard },
  { motif: 'star', colors: COLORWAYS.indigo },
  { motif: 'economy', colors: COLORWAYS.madder },
  { motif: 'geese', colors: COLORWAYS.sage },
  { motif: 'pinwheel', colors: COLORWAYS.madder },
];

export function ProjectThumbnail({ project, size }) {
  const hash = [...project.id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return <QuiltBlock {...BLOCKS[hash % BLOCKS.length]} size={size} />;
}
