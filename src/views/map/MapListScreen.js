import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Header from '../../components/Header';
import KeyboardAvoidingArea from '../../components/KeyboardAvoidingArea';
import SearchField from '../../components/SearchField';
import StatusMessage from '../../components/StatusMessage';
import Touchable from '../../components/Touchable';
import {useOwnFix} from '../../components/useOwnFix';
import {getStepDistanceM} from '../../maps/geometry/routeGeometry';
import {showOnMap} from '../../navigation/routes';
import {foldText} from '../../protocol/searchText';
import {selectActivePack} from '../../redux/packs';
import {listOtherMembers} from '../../watch/contact';
import {findOwnMarker, isPerson} from './markers/markers';
import MarkerSummary, {SUMMARY_ICON_SIZE, SummaryRow} from './markers/MarkerSummary';
import {useMarkers} from './markers/useMarkers';

const listUnlocatedMembers = (pack, people) =>
  listOtherMembers(pack)
    .filter(({nodeId}) => !people.some(marker => marker.nodeId === nodeId))
    .map(({nodeId, callsign}) => ({id: `member/${nodeId}`, nodeId, title: callsign, point: null}));

/** Everyone and every place, whoever needs attention first and then the nearest. */
const MapListScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const pack = useSelector(selectActivePack);
  const ownFix = useOwnFix();
  const [query, setQuery] = useState('');
  const markers = sortBy(useMarkers(), marker =>
    marker.isUrgent || !ownFix ? -1 : getStepDistanceM(ownFix, marker.point),
  );
  const people = markers.filter(isPerson);

  const queryKey = foldText(query);
  const sections = [
    {key: 'members', data: people},
    {key: 'unlocated', data: pack ? listUnlocatedMembers(pack, people) : []},
    {key: 'places', data: markers.filter(marker => marker.kind === 'place')},
  ]
    .map(({key, data}) => ({key, data: data.filter(row => foldText(row.title).includes(queryKey))}))
    .filter(section => section.data.length > 0);

  const showMarker = ({kind, nodeId, point}) =>
    showOnMap(
      navigation,
      kind === 'place' ? {type: 'item', itemId: point.itemId} : {type: 'member', nodeId},
    );

  const renderRow = ({item}) =>
    item.point ? (
      <Touchable
        accessibilityHint={t('map.showOnMap')}
        style={styles.row}
        onPress={() => showMarker(item)}>
        <MarkerSummary
          marker={item}
          ownMarker={findOwnMarker(markers)}
          distanceVariant="bodyBold"
        />
      </Touchable>
    ) : (
      <View style={styles.row}>
        <SummaryRow
          leading={<Avatar packId={pack.id} nodeId={item.nodeId} size={SUMMARY_ICON_SIZE} />}
          title={item.title}
          caption={t('map.list.notShared')}
        />
      </View>
    );

  const renderSectionHeader = ({section}) => (
    <AppText role="heading" variant="captionBold" color={colors.textSecondary} style={styles.title}>
      {t(`map.list.sections.${section.key}`)} · {section.data.length}
    </AppText>
  );

  return (
    <KeyboardAvoidingArea style={styles.screen}>
      <Header title={t('map.list.title')} />
      <SearchField label={t('map.list.search')} value={query} onChangeText={setQuery} />
      <SectionList
        sections={sections}
        keyExtractor={row => row.id}
        renderItem={renderRow}
        renderSectionHeader={renderSectionHeader}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, {paddingBottom: bottom + 8}]}
        ListEmptyComponent={
          <StatusMessage icon="map-search-outline" title={t('map.list.noMatch')} />
        }
      />
    </KeyboardAvoidingArea>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  list: {flexGrow: 1},
  title: {paddingHorizontal: 20, paddingTop: 16, paddingBottom: 4},
  row: {paddingHorizontal: 16, paddingVertical: 8},
});

export default MapListScreen;
