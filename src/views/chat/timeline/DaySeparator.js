import {StyleSheet} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import {useFormatters} from '../../../components/useFormatters';
import {useNow} from '../../../components/useNow';
import {MINUTE_MS} from '../../../timeUnits';

const DaySeparator = ({time}) => {
  const {colors} = useTheme();
  const {formatDay} = useFormatters();
  const now = useNow(MINUTE_MS);
  return (
    <AppText
      role="heading"
      variant="small"
      color={colors.textSecondary}
      isCentered
      style={styles.day}>
      {formatDay(time, now)}
    </AppText>
  );
};

const styles = StyleSheet.create({
  day: {paddingTop: 16, fontWeight: '500'},
});

export default DaySeparator;
