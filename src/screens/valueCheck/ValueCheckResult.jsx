import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { Banner } from '../../components/Banner.jsx';
import { Chip, ChipRow } from '../../components/Chip.jsx';
import { SegmentedControl } from '../../components/fields/SegmentedControl.jsx';
import { Text } from '../../components/Text.jsx';
import { MAX_PIN_COUNT } from '../../constants/valueCheck.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { saveFabricImage } from '../../utils/photos/fabricPhoto.js';
import { getPhotoErrorMessage } from '../../utils/photos/photoError.js';
import { cropPatch } from '../../utils/value/pins.js';
import { CompareSlider } from './CompareSlider.jsx';
import { PinEditor } from './PinEditor.jsx';
import { PinLayer } from './PinLayer.jsx';
import { SideBySide } from './SideBySide.jsx';
import { ValueAnswers } from './ValueAnswers.jsx';

const VIEW_OPTIONS = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'slider', label: 'Slider' },
];

export function ValueCheckResult({ draft, check, isMissing, projectId }) {
  const navigation = useNavigation();
  const services = useServices();
  const { showToast } = useFeedback();
  const [view, setView] = useState('sideBySide');
  const [isSquinting, setIsSquinting] = useState(false);
  const [tappedNumber, setTappedNumber] = useState(null);
  // A tapped control paints before the pictures and the pin editor follow it.
  const shownView = useDeferredValue(view);
  const isBlurred = useDeferredValue(isSquinting);
  const selectedNumber = useDeferredValue(tappedNumber);
  const selectedPin = check.pins.find(pin => pin.number === selectedNumber);
  const showPhotoError = error => showToast(getPhotoErrorMessage(error));

  if (isMissing) {
    return (
      <>
        <Banner
          tone="warning"
          text="This photo is no longer on your phone. What it measured is still here."
        />
        <ValueAnswers check={{ ...check, originalPath: null }} />
      </>
    );
  }

  /** Returns the new pin, or null at the limit. */
  function addPin(position) {
    if (check.pins.length < MAX_PIN_COUNT) return draft.addPin(position);
    showToast(`A photo holds ${MAX_PIN_COUNT} pins. Remove one to add another.`);
    return null;
  }

  function removePin(number) {
    setTappedNumber(null);
    draft.removePin(number);
  }

  async function addToStash(pin) {
    const inputs = await saveFabricImage(services, cropPatch(check.image, pin)).catch(showPhotoError);
    if (inputs) navigation.navigate('FabricEditor', { inputs, ...(projectId && { projectId }) });
  }

  const togglePin = number => setTappedNumber(number === tappedNumber ? null : number);
  const Comparison = shownView === 'slider' ? CompareSlider : SideBySide;

  return (
    <>
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      <Comparison
        aspectRatio={check.aspectRatio}
        colorPhoto={{ name: check.originalPath, label: 'Your photo in color', isSquinting: isBlurred }}
        grayPhoto={{
          name: check.grayscalePath,
          previewName: check.previewPath,
          label: 'Your photo in gray',
          isSquinting: isBlurred,
          onError: () => draft.rebuildGrayPicture().catch(showPhotoError),
        }}
        renderPins={layerProps => (
          <PinLayer
            pins={check.pins}
            selectedNumber={selectedNumber}
            onAdd={addPin}
            onPress={togglePin}
            onChange={draft.updatePin}
            onRemove={removePin}
            {...layerProps}
          />
        )}
      />
      <ChipRow>
        <Chip
          role="switch"
          icon="eye-outline"
          label="Squint"
          isSelected={isSquinting}
          onPress={() => setIsSquinting(!isSquinting)}
        />
        <Chip
          icon="plus"
          label="Pin"
          aria-label="Add a pin"
          disabled={!check.image}
          onPress={() => setTappedNumber(addPin()?.number)}
        />
        <Text variant="caption" color="textMuted">
          {check.pins.length < 2 ? 'Tap a fabric to pin it' : 'Drag or tap a pin'}
        </Text>
      </ChipRow>
      {selectedPin && check.image && (
        <PinEditor
          pin={selectedPin}
          onChange={changes => draft.updatePin(selectedNumber, changes)}
          onRemove={() => removePin(selectedNumber)}
          onAddToStash={() => addToStash(selectedPin)}
          onClose={() => setTappedNumber(null)}
        />
      )}
      <ValueAnswers check={check} selectedNumber={selectedNumber} onPressPin={togglePin} />
    </>
  );
}
