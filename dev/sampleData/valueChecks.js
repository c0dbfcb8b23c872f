import { putRecord } from '../../src/utils/storage/changes.js';
import { convertToGray, measureSpread } from '../../src/utils/value/luminance.js';
import { addPin } from '../../src/utils/value/pins.js';
import { drawScene, SAMPLE_FABRICS } from './fabricScenes.js';
import { SAMPLE_PROJECTS } from './projects.js';

export async function addSampleValueChecks(store, services) {
  const { saveJpeg } = await import('../../src/utils/photos/photoImages.js');
  const image = drawScene({ fabrics: SAMPLE_FABRICS, columnCount: 2, width: 600, height: 640, noise: 3 });
  const gray = convertToGray(image);
  const check = {
    id: 'sample-value-check',
    projectId: SAMPLE_PROJECTS[0].id,
    originalPath: await saveJpeg(services, image),
    grayscalePath: await saveJpeg(services, gray.grayImage),
    aspectRatio: image.width / image.height,
    pins: SAMPLE_FABRICS.reduce(pins => addPin(image, pins), []),
    ...measureSpread(gray),
  };
  await store.runTransaction(({ now }) => [putRecord('valueChecks', { ...check, createdAt: now })]);
}
