import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import {selectRegions} from '../../../redux/maps';

const CountryRow = ({countryCode, name, ...rowProps}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const isAdded = useSelector(state =>
    selectRegions(state).some(
      region => region.countryCode === countryCode && region.state !== 'failed',
    ),
  );
  const codeTile = (
    <View aria-hidden style={styles.codeTile}>
      <AppText variant="captionBold" color={colors.textSecondary} allowFontScaling={false}>
        {countryCode}
      </AppText>
    </View>
  );
  return (
    <ListRow
      leading={codeTile}
      title={name}
      subtitle={isAdded && t('offlineMaps.search.added')}
      trailing={
        <Icon
          name={isAdded ? 'check' : 'download'}
          color={isAdded ? colors.success : colors.primaryText}
        />
      }
      style={styles.row}
      {...rowProps}
    />
  );
};

const useStyles = createStyleHook(colors => ({
  row: {minHeight: 56, paddingVertical: 8, paddingRight: 28},
  codeTile: {
    width: 40,
    height: 40,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));

export default CountryRow;
