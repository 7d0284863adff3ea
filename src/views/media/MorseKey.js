import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import {classifyKeyPress, getKeyTimeouts} from '../../codecs/morse';
import AppText from '../../components/AppText';
import MorseSignal from '../../components/MorseSignal';
import {useServices} from '../../components/ServicesContext';
import {useNow} from '../../components/useNow';
import {selectMorseWordsPerMinute} from '../../redux/settings';
import HoldButton from './HoldButton';
import {endLetter, endWord} from './morseDraft';

const REDRAW_INTERVAL_MS = 25;

const IDLE_KEY = {pressedAt: null, releasedAt: null};

/** The signal that releasing the Morse key would add: a dot that becomes a dash. */
const HeldSignal = ({pressedAt, wordsPerMinute}) => {
  const {colors} = useTheme();
  const signal = classifyKeyPress(useNow(REDRAW_INTERVAL_MS) - pressedAt, wordsPerMinute);
  return <MorseSignal signal={signal} size={20} color={colors.onPrimary} />;
};

/** Turns presses into signals and pauses into gaps. `onEdit` takes a function of the draft. */
const MorseKey = ({onEdit}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {clock} = useServices();
  const wordsPerMinute = useSelector(selectMorseWordsPerMinute);
  const [{pressedAt, releasedAt}, setKeyState] = useState(IDLE_KEY);
  // The release of a short press can arrive before the press has been rendered.
  const pressedAtRef = useRef(null);
  const isPressed = pressedAt !== null;

  useEffect(() => {
    if (releasedAt === null) {
      return undefined;
    }
    const {letterTimeoutMs, wordTimeoutMs} = getKeyTimeouts(wordsPerMinute);
    const timerIds = [
      clock.setTimeout(() => onEdit(endLetter), letterTimeoutMs),
      clock.setTimeout(() => onEdit(endWord), wordTimeoutMs),
    ];
    return () => timerIds.forEach(timerId => clock.clearTimeout(timerId));
  }, [clock, onEdit, releasedAt, wordsPerMinute]);

  const addSignal = signal => onEdit(draft => draft + signal);

  const pressKey = () => {
    pressedAtRef.current = clock.getTime();
    setKeyState({...IDLE_KEY, pressedAt: pressedAtRef.current});
  };
  const releaseKey = () => {
    const now = clock.getTime();
    addSignal(classifyKeyPress(now - pressedAtRef.current, wordsPerMinute));
    setKeyState({...IDLE_KEY, releasedAt: now});
  };

  // Choosing an action takes longer than the timeouts, so the gaps are actions too.
  const actions = [
    {name: 'activate', label: t('morse.addDot'), run: () => addSignal('.')},
    {name: 'addDash', label: t('morse.addDash'), run: () => addSignal('-')},
    {name: 'endLetter', label: t('morse.endLetter'), run: () => onEdit(endLetter)},
    {name: 'endWord', label: t('morse.endWord'), run: () => onEdit(endWord)},
  ];

  return (
    <HoldButton
      label={t('morse.key')}
      actions={actions}
      style={[styles.key, isPressed && styles.pressedKey]}
      onStart={pressKey}
      onRelease={releaseKey}
      onInterrupt={() => setKeyState(IDLE_KEY)}>
      {isPressed ? (
        <HeldSignal pressedAt={pressedAt} wordsPerMinute={wordsPerMinute} />
      ) : (
        <>
          <View style={styles.signals}>
            <MorseSignal signal="." size={12} color={colors.primaryText} />
            <MorseSignal signal="-" size={12} color={colors.primaryText} />
          </View>
          <AppText variant="captionBold" maxFontSizeMultiplier={1.2} isCentered>
            {t('morse.keyHint')}
          </AppText>
        </>
      )}
    </HoldButton>
  );
};

const useStyles = createStyleHook(colors => ({
  key: {
    flex: 1,
    height: 104,
    paddingHorizontal: 12,
    borderRadius: radius.sheet,
    gap: 12,
    backgroundColor: colors.primaryContainer,
  },
  // The held signal is at the top edge, where the thumb does not cover it.
  pressedKey: {paddingTop: 12, justifyContent: 'flex-start', backgroundColor: colors.primaryText},
  signals: {flexDirection: 'row', gap: 8},
}));

export default MorseKey;
