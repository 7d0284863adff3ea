import uniq from 'lodash/uniq';
import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';

/** Fills its parent. An Image is blank while it loads, so the previous `uri` stays below the new one. */
const ProgressiveImage = ({uri, ...imageProps}) => {
  const [loadedUri, setLoadedUri] = useState(uri);
  return uniq([loadedUri, uri]).map(layerUri => (
    <Image
      key={layerUri}
      source={{uri: layerUri}}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
      onLoad={() => setLoadedUri(layerUri)}
      {...imageProps}
    />
  ));
};

export default ProgressiveImage;
