import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Header from '../../components/Header';
import IconTile from '../../components/IconTile';
import StatusMessage from '../../components/StatusMessage';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useOwnFix} from '../../components/useOwnFix';
import {selectMember} from '../../redux/packs';
import CourseCard from './CourseCard';
import RescueCard, {ShareFactsAction} from './RescueCard';
import SosPage, {EmergencyCallButton} from './SosPage';
import {useRescueFacts} from './useRescueFacts';

const EMBLEM_SIZE = 56;

/** What to tell a rescue service about the member `nodeId` or about `place`, without an SOS. */
const RescueDetailsScreen = ({route}) => {
  const {packId, nodeId, place} = route.params;
  const {t} = useTranslation();
  const {callsign, isOwn} = useMemberLabel(packId, nodeId);
  const memberFix = useSelector(state => selectMember(state, packId, nodeId)?.fix);
  const ownFix = useOwnFix(isOwn);
  const point = place ?? (isOwn ? ownFix : memberFix);
  const facts = useRescueFacts(packId, point);
  const name = place ? place.name : callsign;

  return (
    <SosPage
      header={<Header title={t('rescue.title')} />}
      actions={facts && <ShareFactsAction headlines={[name]} facts={facts} />}
      mainButton={<EmergencyCallButton />}>
      <View style={styles.subject}>
        {place ? (
          <IconTile icon="map-marker" size={EMBLEM_SIZE} />
        ) : (
          <Avatar packId={packId} nodeId={nodeId} size={EMBLEM_SIZE} />
        )}
        <AppText variant="display" style={styles.name}>
          {name}
        </AppText>
      </View>
      {facts ? (
        <RescueCard facts={facts} />
      ) : (
        <StatusMessage
          icon="map-marker-off"
          title={t('sos.position.searchingTitle')}
          message={isOwn ? t('sos.position.searchingMessage') : t('rescue.noPosition', {callsign})}
        />
      )}
      {facts && !isOwn && <CourseCard target={point} />}
    </SosPage>
  );
};

const styles = StyleSheet.create({
  subject: {marginBottom: 6, flexDirection: 'row', alignItems: 'center', gap: 14},
  name: {flex: 1},
});

export default RescueDetailsScreen;
