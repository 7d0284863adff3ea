import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useTheme} from '../assets/theme';
import AppText from './AppText';
import IconTile from './IconTile';
import Illustration from './illustrations/Illustration';
import {useIsTallLayout} from './useIsTallLayout';

/**
 * Fills the free space with an empty, loading or error state, under an `illustration`, an `icon`,
 * or an illustration with the icon as its badge.
 */
const StatusMessage = ({icon, illustration, color, title, message, isLoading, children}) => {
  const {colors} = useTheme();
  const iconSize = useIsTallLayout() ? 80 : 48;
  return (
    <View style={styles.container}>
      {illustration && <Illustration name={illustration} icon={icon} color={color} />}
      {!illustration && icon && <IconTile icon={icon} color={color} size={iconSize} />}
      <View style={styles.texts}>
        <AppText role="heading" aria-live="polite" variant="title" isCentered>
          {title}
        </AppText>
        {message && (
          <AppText color={colors.textSecondary} isCentered>
            {message}
          </AppText>
        )}
      </View>
      {isLoading && <ActivityIndicator size="large" color={colors.primary} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, padding: 12, alignItems: 'center', justifyContent: 'center', gap: 20},
  texts: {alignSelf: 'stretch', gap: 8},
});

export default StatusMessage;
