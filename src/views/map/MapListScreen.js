import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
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
import {findOwnMarker, isPerson, listUnlocatedMembers} from './markers/markers';
import MarkerSummary from './markers/MarkerSummary';
import {useMarkers} from './markers/useMarkers';
import UnlocatedMemberRow from './UnlocatedMemberRow';

const createMemberRow = member => ({id: `member/${member.nodeId}`, title: member.callsign, member});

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
    {key: 'unlocated', data: pack ? listUnlocatedMembers(pack, people).map(createMemberRow) : []},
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
      <UnlocatedMemberRow pack={pack} member={item.member} style={styles.row} />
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
          <StatusMessage
            icon="map-search-outline"
            title={t('map.list.noMatch')}
            message={t('map.list.noMatchMessage')}
          />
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
