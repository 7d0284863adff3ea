import {useNavigation} from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import {ScrollView, StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {Route} from '../../navigation/routes';
import {selectCurrentSosEvents} from '../../redux/sos';
import IncomingSosBanner from './IncomingSosBanner';
import OwnSosBanner from './OwnSosBanner';

// Two and a half banners: the cut one shows that the list scrolls.
const MAX_HEIGHT = 144;

const selectPackNamesById = state => mapValues(state.packs, 'name');

/** One banner for each current SOS of any pack: the own ones first, then the newest. */
const SosBanners = () => {
  const navigation = useNavigation();
  const sosEvents = useSelector(selectCurrentSosEvents);
  const packNamesById = useSelector(selectPackNamesById, shallowEqual);
  if (sosEvents.length === 0) {
    return null;
  }

  const renderBanner = sos => {
    const SosBanner = sos.isOwn ? OwnSosBanner : IncomingSosBanner;
    return (
      <SosBanner
        key={sos.localId}
        sos={sos}
        packName={packNamesById[sos.packId]}
        onPress={() => navigation.navigate(Route.SOS, {localId: sos.localId})}
      />
    );
  };

  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}>
      {orderBy(sosEvents, ['isOwn', 'localId'], ['desc', 'desc']).map(renderBanner)}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 0, flexShrink: 0, maxHeight: MAX_HEIGHT},
  content: {gap: 1},
});

export default SosBanners;
