import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Header from '../../components/Header';
import KeyboardAvoidingArea from '../../components/KeyboardAvoidingArea';
import StatusMessage from '../../components/StatusMessage';
import {createCountrySearch} from '../../locales/countryNames';
import countryBounds from '../../maps/geometry/countryBounds.json';
import {closeScreen} from '../../navigation/routes';
import {downloadCountry} from '../../redux/maps';
import CountryRow from './offline/CountryRow';
import SearchField from './offline/SearchField';
import {useRegionDownload} from './offline/useRegionDownload';

const CountrySearchScreen = ({navigation}) => {
  const {t, i18n} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const {startDownload, limitDialog} = useRegionDownload();
  const [query, setQuery] = useState('');
  const searchCountries = useMemo(
    () => createCountrySearch(Object.keys(countryBounds), i18n.language),
    [i18n.language],
  );

  const renderCountry = ({item: {countryCode, name}}) => (
    <CountryRow
      countryCode={countryCode}
      name={name}
      onPress={() => startDownload(downloadCountry(countryCode), () => closeScreen(navigation))}
    />
  );

  return (
    <KeyboardAvoidingArea style={styles.screen}>
      <Header title={t('offlineMaps.addCountry')} />
      <SearchField label={t('offlineMaps.search.label')} value={query} onChangeText={setQuery} />
      <FlatList
        data={searchCountries(query)}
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

const styles = StyleSheet.create({
  screen: {flex: 1},
  list: {flexGrow: 1},
});

export default CountrySearchScreen;
