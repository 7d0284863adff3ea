import {Image, StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import {applyOpacity, radius} from '../../src/assets/theme';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';

/** Stands for a screen of the operating system: the gallery, the dialer or the settings. */
const SystemDialog = ({title, body, imageUri, choices, onClose}) => (
  <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
    <View role="dialog" aria-label={title} style={styles.sheet}>
      <AppText variant="title">{title}</AppText>
      {body && <AppText color={DARK_PALETTE.textSecondary}>{body}</AppText>}
      {imageUri && <Image source={{uri: imageUri}} style={styles.image} />}
      {choices.map((choice, index) => (
        <Button
          key={choice}
          label={choice}
          variant={index === 0 ? 'light' : 'secondary'}
          onPress={() => onClose(choice)}
        />
      ))}
      <Button label="Back to Ridgecall" variant="text" onPress={() => onClose(null)} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  backdrop: {justifyContent: 'flex-end', backgroundColor: applyOpacity(DARK_PALETTE.black, 0.65)},
  sheet: {
    padding: 20,
    paddingBottom: 28,
    gap: 12,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: DARK_PALETTE.surface,
  },
  image: {aspectRatio: 4 / 3, borderRadius: radius.button},
});

export default SystemDialog;
