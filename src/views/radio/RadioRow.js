import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';

// Radio names differ only in their last characters, which must stay visible on a small phone.
const MAX_NAME_FONT_SCALE = 1.2;

/** A radio's `name` above `children`. `detail` stands beside them, or below if it does not fit. */
const RadioRow = ({name, iconColor, children, detail, trailing, onPress}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress}>
      <IconTile icon="radio-handheld" color={iconColor} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="bodyBold" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {name}
          </AppText>
          {children}
        </View>
        {detail}
      </View>
      {trailing}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  content: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  texts: {flexGrow: 1, maxWidth: '100%'},
});

export default RadioRow;
