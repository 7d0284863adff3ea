import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useNow} from '../../components/useNow';
import {getLocateState} from '../../watch/requests';

const getStateIcons = colors => ({
  asking: {name: 'radar', color: colors.textSecondary},
  waiting: {name: 'timer-sand', color: colors.textSecondary},
  answered: {name: 'check-circle', color: colors.success},
  noFix: {name: 'crosshairs-question', color: colors.warning},
  declined: {name: 'close-circle-outline', color: colors.textSecondary},
  notReached: {name: 'access-point-off', color: colors.warning},
});

/** What has become of `request`, the MessageView of an own locate request. */
const LocateStatus = ({request, children}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(request.packId, request.threadId);
  const state = getLocateState(request, useNow());
  return (
    <View style={styles.line}>
      <Icon {...getStateIcons(colors)[state]} size={20} />
      <AppText aria-live="polite" maxFontSizeMultiplier={1.5} style={styles.text}>
        {t(`locate.states.${state}`, {callsign})}
      </AppText>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 10},
  text: {flex: 1},
});

export default LocateStatus;
