import {StyleSheet, Text} from 'react-native';

import {typography, useTheme} from '../assets/theme';

// The large variants scale less, so that body text has room at a font scale of 2.
const MAX_SCALE_BY_VARIANT = {display: 1.3, title: 1.4, heading: 1.6};

/** React Native's Text ignores `aria-live`, so this maps it to the native prop. */
const AppText = ({
  variant = 'body',
  color,
  isCentered,
  style,
  'aria-live': liveRegion,
  ...textProps
}) => {
  const {colors} = useTheme();
  return (
    <Text
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? 2}
      style={[
        typography[variant],
        {color: color ?? colors.text},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});

export default AppText;
