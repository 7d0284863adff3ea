import {StatusBar, StyleSheet, useColorScheme, View} from 'react-native';
import {useSelector} from 'react-redux';

import {ThemeContext, THEMES} from '../assets/theme';
import {selectAppearance} from '../redux/settings';

/** Applies the setting `appearance` of the nearest store, which in the demo is the demo's own. */
const ThemeProvider = ({children}) => {
  const appearance = useSelector(selectAppearance);
  const systemTheme = useColorScheme() === 'light' ? THEMES.daylight : THEMES.dark;
  const theme = THEMES[appearance] ?? systemTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.fill, {backgroundColor: theme.colors.background}]}>{children}</View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default ThemeProvider;
