import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { getFabricLightness } from '../../utils/stash/fabricColor.js';
import { getGrayHex } from '../../utils/value/lightness.js';

function GrayThumbnail({ name }) {
  const services = useServices();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    import('../../utils/stash/grayThumbnails.js')
      .then(({ loadGrayThumbnail }) => loadGrayThumbnail(services, name, controller.signal))
      .then(setUri, error => console.warn(`Failed to convert photo ${name} to gray`, error));
    return () => controller.abort();
  }, [services, name]);

  return uri && <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />;
}

/** The gray of a fabric's lightness, under its thumbnail in gray once that is converted. */
export function GraySwatch({ fabric, style }) {
  return (
    <View
      aria-hidden
      testID="gray-picture"
      style={[style, { backgroundColor: getGrayHex(getFabricLightness(fabric)) }]}
    >
      {fabric.thumbnailPath && <GrayThumbnail key={fabric.thumbnailPath} name={fabric.thumbnailPath} />}
    </View>
  );
}
