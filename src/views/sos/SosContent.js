import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import {BUBBLE_CONTENT_WIDTH} from '../../components/bubbleContent';
import Touchable from '../../components/Touchable';
import {useMemberLabel} from '../../components/useMemberLabel';
import {Route} from '../../navigation/routes';
import SosDisc from './SosDisc';
import {useEndedSosStatus, useOwnSosStatus} from './sosTexts';

const DISC_SIZE = 48;

const Summary = ({title, detail}) => (
  <View style={styles.texts}>
    <AppText variant="bodyBold" maxFontSizeMultiplier={1.5}>
      {title}
    </AppText>
    <AppText variant="caption" maxFontSizeMultiplier={1.5}>
      {detail}
    </AppText>
  </View>
);

const EndedSummary = ({sos}) => <Summary {...useEndedSosStatus(sos)} />;

const OwnSummary = ({sos}) => {
  const {t} = useTranslation();
  return <Summary title={t('sos.own.title')} detail={useOwnSosStatus(sos).title} />;
};

const IncomingSummary = ({sos}) => {
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(sos.packId, sos.senderNodeId);
  return (
    <Summary
      title={t('sos.incoming.title', {callsign})}
      detail={t(`sos.confirmation.${sos.ownConfirmationStatus ?? 'none'}.title`)}
    />
  );
};

/** The content of an SOS bubble, which opens the SOS or its record. */
const SosContent = ({message, onLongPress}) => {
  const {sos} = message.content;
  const {colors} = useTheme();
  const navigation = useNavigation();
  const OpenSummary = sos.isOwn ? OwnSummary : IncomingSummary;
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate(Route.SOS, {localId: sos.localId})}
      onLongPress={onLongPress}>
      {sos.isOpen ? (
        <SosDisc size={DISC_SIZE} />
      ) : (
        <SosDisc size={DISC_SIZE} color={colors.textSecondary} icon="alarm-light-off" />
      )}
      {sos.isOpen ? <OpenSummary sos={sos} /> : <EndedSummary sos={sos} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    maxWidth: BUBBLE_CONTENT_WIDTH,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: {flexShrink: 1},
});

export default SosContent;
