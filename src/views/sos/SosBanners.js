import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {radius} from '../../assets/theme';
import Banner from '../../components/Banner';
import Sheet from '../../components/Sheet';
import {useMemberLabel} from '../../components/useMemberLabel';
import {Route} from '../../navigation/routes';
import {selectMember} from '../../redux/packs';
import {selectDistinctSosEvents} from '../../redux/sos';
import {useOwnSosStatus, usePackNames} from './sosTexts';

const OwnSosBanner = ({sos, onPress}) => {
  const {t} = useTranslation();
  const {title} = useOwnSosStatus(sos);
  const pack = usePackNames(sos.copies.map(copy => copy.packId));
  return (
    <Banner
      tone="sos"
      icon="alarm-light"
      title={t('sos.own.bannerTitle', {pack})}
      message={title}
      onPress={onPress}
    />
  );
};

export const IncomingSosBanner = ({sos, onPress}) => {
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(sos.packId, sos.senderNodeId);
  const pack = usePackNames([sos.packId]);
  return (
    <Banner
      tone="sos"
      icon="account-alert"
      title={t('sos.incoming.bannerTitle', {callsign, pack})}
      message={t(`sos.confirmation.${sos.ownConfirmationStatus ?? 'none'}.title`)}
      onPress={onPress}
    />
  );
};

/** One banner for all open SOS of all packs. If there are several, it opens a list of them. */
const SosBanners = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isListOpen, setListOpen] = useState(false);
  const sosEvents = useSelector(selectDistinctSosEvents);
  const senderNames = useSelector(state =>
    sosEvents
      .map(({isOwn, packId, senderNodeId}) =>
        isOwn
          ? t('common.you')
          : (selectMember(state, packId, senderNodeId)?.callsign ?? t('common.unknownMember')),
      )
      .join(', '),
  );

  const renderBanner = sos => {
    const SosBanner = sos.isOwn ? OwnSosBanner : IncomingSosBanner;
    const openSos = () => {
      setListOpen(false);
      navigation.navigate(Route.SOS, {localId: sos.localId});
    };
    return <SosBanner key={sos.localId} sos={sos} onPress={openSos} />;
  };

  if (sosEvents.length <= 1) {
    return sosEvents.map(renderBanner);
  }
  const title = t('sos.severalTitle', {total: sosEvents.length});
  return (
    <>
      <Banner
        tone="sos"
        icon="alarm-light"
        title={title}
        message={senderNames}
        onPress={() => setListOpen(true)}
      />
      {isListOpen && (
        <Sheet title={title} onClose={() => setListOpen(false)}>
          <View style={styles.list}>{sosEvents.map(renderBanner)}</View>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: {marginHorizontal: 16, borderRadius: radius.card, overflow: 'hidden', gap: 1},
});

export default SosBanners;
