import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {playMorse} from '../../redux/media';
import AlphabetPicker from './AlphabetPicker';
import {CONTENT_WIDTH} from './contentStyles';
import MorseSignals from './MorseSignals';
import MorseText from './MorseText';
import PlayButton from './PlayButton';
import {useMorseAlphabet} from './useMorseAlphabet';
import {usePlayback} from './usePlayback';

const MorseContent = ({message, onLongPress}) => {
  const {code} = message.content;
  const {t} = useTranslation();
  const [alphabetId, setAlphabetId] = useMorseAlphabet();
  const playback = usePlayback(playMorse, code);
  return (
    <View style={styles.column}>
      <MorseSignals code={code} progress={playback.progress} />
      <MorseText code={code} alphabetId={alphabetId} />
      <View style={styles.controls}>
        <PlayButton label={t('morse.play')} playback={playback} onLongPress={onLongPress} />
        <AlphabetPicker
          code={code}
          alphabetId={alphabetId}
          onChange={setAlphabetId}
          onLongPress={onLongPress}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  column: {maxWidth: CONTENT_WIDTH, paddingTop: 4, gap: 2},
  controls: {flexDirection: 'row', justifyContent: 'space-between', gap: 16},
});

export default MorseContent;
