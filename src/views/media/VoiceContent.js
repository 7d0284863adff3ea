import {StyleSheet, View} from 'react-native';

import IconTile from '../../components/IconTile';
import ArrivalProgress from './ArrivalProgress';
import {contentStyles} from './contentStyles';
import VoicePlayer from './VoicePlayer';

const VoiceContent = ({message, onLongPress}) => (
  <View style={contentStyles.fullWidth}>
    {message.status === 'pending' ? (
      <View style={styles.pendingRow}>
        <IconTile icon="microphone" size={40} />
        <ArrivalProgress message={message} style={styles.progress} />
      </View>
    ) : (
      <VoicePlayer message={message} onLongPress={onLongPress} />
    )}
  </View>
);

const styles = StyleSheet.create({
  pendingRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  progress: {flex: 1},
});

export default VoiceContent;
