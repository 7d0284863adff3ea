import {StyleSheet, View} from 'react-native';

import {bubbleContentStyles} from '../../components/bubbleContent';
import IconTile from '../../components/IconTile';
import ArrivalProgress from './ArrivalProgress';
import VoicePlayer from './VoicePlayer';

const VoiceContent = ({message, onLongPress}) => (
  <View style={bubbleContentStyles.fullWidth}>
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
