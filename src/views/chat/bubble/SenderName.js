import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import {useMemberLabel} from '../../../components/useMemberLabel';

const SenderName = ({packId, nodeId}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {callsign, color, hasLeft} = useMemberLabel(packId, nodeId);
  return (
    <View style={styles.line}>
      <AppText variant="captionBold" color={color} numberOfLines={1} style={styles.callsign}>
        {callsign}
      </AppText>
      {hasLeft && (
        <AppText variant="small" color={colors.textSecondary}>
          {t('chat.formerMember')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8},
  callsign: {flexShrink: 1},
});

export default SenderName;
