import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import {useMemberLabel} from '../../../components/useMemberLabel';

const REASONS = {
  keysMissing: {textKey: 'errors.PACK_KEYS_MISSING', icon: 'key-remove'},
  refused: {textKey: 'chat.readOnly.refused', icon: 'account-group'},
  memberLeft: {textKey: 'chat.readOnly.memberLeft', icon: 'account-minus'},
};

/** Takes the place of the composer, and says why nothing can be sent. */
const ReadOnlyNotice = ({thread, reason}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(thread.packId, thread.threadId);
  const {textKey, icon} = REASONS[reason];
  return (
    <View style={styles.notice}>
      <IconTile icon={icon} color={colors.warning} size={40} />
      <AppText variant="caption" maxFontSizeMultiplier={1.4} style={styles.explanation}>
        {t(textKey, {callsign})}
      </AppText>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  notice: {
    margin: 12,
    padding: 12,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.surface,
  },
  explanation: {flex: 1},
}));

export default ReadOnlyNotice;
