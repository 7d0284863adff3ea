import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {BUBBLE_CONTENT_WIDTH} from '../../components/bubbleContent';
import MorseSignals from '../../components/MorseSignals';
import {usePlayback} from '../../components/usePlayback';
import {playMorse} from '../../redux/media';
import AlphabetPicker from './AlphabetPicker';
import MorseText from './MorseText';
import PlayButton from './PlayButton';

const MorseContent = ({message, onLongPress}) => {
  const {code} = message.content;
  const {t, i18n} = useTranslation();
  const [chosenAlphabetId, setAlphabetId] = useState(message.content.alphabetId);
  const alphabetId = chosenAlphabetId ?? i18n.language;
  const playback = usePlayback(playMorse, code);
  return (
    <View style={styles.column}>
      <MorseSignals code={code} progress={playback.progress} />
      <View style={styles.textLine}>
        <MorseText code={code} alphabetId={alphabetId} />
        <View style={styles.controls}>
          <AlphabetPicker
            code={code}
            alphabetId={alphabetId}
            onChange={setAlphabetId}
            onLongPress={onLongPress}
          />
          <PlayButton label={t('morse.play')} playback={playback} onLongPress={onLongPress} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  column: {maxWidth: BUBBLE_CONTENT_WIDTH, paddingTop: 4, gap: 2},
  // The controls move below a text that leaves no room for them.
  textLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16},
  controls: {marginLeft: 'auto', flexDirection: 'row', gap: 8},
});

export default MorseContent;
