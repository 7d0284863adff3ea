import sortBy from 'lodash/sortBy';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import KeyboardAvoidingArea from '../../components/KeyboardAvoidingArea';
import ListRow from '../../components/ListRow';
import SearchField from '../../components/SearchField';
import StatusMessage from '../../components/StatusMessage';
import {useOwnFix} from '../../components/useOwnFix';
import {createCountrySearch} from '../../locales/countryNames';
import {getEnclosingBounds, listCountriesIn} from '../../maps/geometry/bounds';
import countryBounds from '../../maps/geometry/countryBounds.json';
import {closeScreen} from '../../navigation/routes';
import {selectPlannedRoutes} from '../../redux/imports';
import {getRouteGeometry} from '../../redux/mapItems';
import {downloadCountry, selectRegions} from '../../redux/maps';
import {useRegionDownload} from './useRegionDownload';

const CountryRow = ({countryCode, name, isNearby, ...rowProps}) => {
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
      subtitle={
        isAdded ? t('offlineMaps.search.added') : isNearby && t('offlineMaps.search.nearby')
      }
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

const CountrySearchScreen = ({navigation}) => {
  const styles = useStyles();
  const {t, i18n} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const {startDownload, limitDialog} = useRegionDownload();
  const [query, setQuery] = useState('');
  const searchCountries = useMemo(
    () => createCountrySearch(Object.keys(countryBounds), i18n.language),
    [i18n.language],
  );
  const ownFix = useOwnFix();
  const routes = useSelector(selectPlannedRoutes);
  const nearbyCodes = [
    ...(ownFix ? [getEnclosingBounds([ownFix])] : []),
    ...routes.map(route => getRouteGeometry(route).bounds),
  ].flatMap(listCountriesIn);
  const getRank = ({countryCode}) =>
    query === '' && nearbyCodes.includes(countryCode) ? nearbyCodes.indexOf(countryCode) : Infinity;

  const renderCountry = ({item: {countryCode, name}}) => (
    <CountryRow
      countryCode={countryCode}
      name={name}
      isNearby={nearbyCodes.includes(countryCode)}
      onPress={() => startDownload(downloadCountry(countryCode), () => closeScreen(navigation))}
    />
  );

  return (
    <KeyboardAvoidingArea style={styles.screen}>
      <Header title={t('offlineMaps.addCountry')} />
      <SearchField label={t('offlineMaps.search.label')} value={query} onChangeText={setQuery} />
      <FlatList
        data={sortBy(searchCountries(query), getRank)}
        keyExtractor={country => country.countryCode}
        renderItem={renderCountry}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, {paddingBottom: bottom}]}
        ListEmptyComponent={
          <StatusMessage
            icon="map-search-outline"
            title={t('offlineMaps.search.noMatchTitle')}
            message={t('offlineMaps.search.noMatchMessage')}
          />
        }
      />
      {limitDialog}
    </KeyboardAvoidingArea>
  );
};

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1},
  list: {flexGrow: 1},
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

export default CountrySearchScreen;
