import {useTranslation} from 'react-i18next';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import StatusMessage from '../../../components/StatusMessage';
import {useIsTallLayout} from '../../../components/useIsTallLayout';
import Compass from './Compass';
import {findFocusedMarker, findOwnMarker} from '../markers/markers';
import MarkerSummary, {OwnFixNote} from '../markers/MarkerSummary';
import {useMarkers} from '../markers/useMarkers';
import LocationBanner from '../sharing/LocationBanner';
import {useLocationStatus} from '../sharing/useLocationStatus';

/** Follows the marker `markerId`, or else that of the MapFocus `focus`, as it moves. */
const CompassScreen = ({route}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {markerId, focus} = route.params;
  const isTall = useIsTallLayout();
  const locationStatus = useLocationStatus();
  const markers = useMarkers(focus);
  const target = markerId
    ? markers.find(marker => marker.id === markerId)
    : findFocusedMarker(markers, focus);
  const ownMarker = findOwnMarker(markers);
  const header = <Header title={t('map.compass.title')} />;

  if (!target) {
    return (
      <Screen header={header}>
        <StatusMessage
          icon="map-marker-off"
          title={t('map.compass.goneTitle')}
          message={t('map.compass.goneMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <Section isPadded>
        <MarkerSummary marker={target} isCompact={!isTall} />
        <OwnFixNote ownMarker={ownMarker} />
      </Section>
      <Compass ownFix={ownMarker?.point ?? null} target={target.point} />
      {locationStatus === 'ready' ? (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t('map.compass.hint')}
        </AppText>
      ) : (
        <LocationBanner status={locationStatus} />
      )}
    </Screen>
  );
};

export default CompassScreen;
