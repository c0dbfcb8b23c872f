import { useState } from 'react';
import { Image } from 'react-native';
import { COLORWAYS } from '../../constants/theme.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { useRecord } from '../../hooks/useRecords.js';
import { QuiltBlock } from '../drawing/QuiltBlock.jsx';

const BLOCKS = [
  { motif: 'star', colors: COLORWAYS.sunrise },
  { motif: 'pinwheel', colors: COLORWAYS.orchard },
  { motif: 'star', colors: COLORWAYS.indigo },
  { motif: 'economy', colors: COLORWAYS.madder },
  { motif: 'geese', colors: COLORWAYS.sage },
  { motif: 'pinwheel', colors: COLORWAYS.madder },
];

/** The saved picture of the project's quilt plan. Without a readable one, a decorative block. */
export function ProjectThumbnail({ project, size }) {
  const uri = usePhotoUri(useRecord('quiltPlans', project.id)?.thumbnailPath);
  const [failedUri, setFailedUri] = useState(null);
  if (uri && uri !== failedUri) {
    return (
      <Image
        aria-hidden
        testID="plan-thumbnail"
        source={{ uri }}
        resizeMode="contain"
        onError={() => setFailedUri(uri)}
        style={{ width: size, height: size }}
      />
    );
  }
  const hash = [...project.id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return <QuiltBlock {...BLOCKS[hash % BLOCKS.length]} size={size} />;
}
