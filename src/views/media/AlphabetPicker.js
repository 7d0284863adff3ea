import truncate from 'lodash/truncate';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import {convertCodeToText, MORSE_ALPHABET_IDS} from '../../codecs/morse';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import {LANGUAGE_NAMES} from '../../locales/i18n';

/** A button that opens the Morse alphabets, each with the start of `code` as it decodes there. */
const AlphabetPicker = ({code, alphabetId, onChange, onLongPress}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);

  const selectAlphabet = id => {
    setOpen(false);
    onChange(id);
  };

  const renderOption = id => (
    <ListRow
      key={id}
      role="radio"
      aria-checked={id === alphabetId}
      title={LANGUAGE_NAMES[id]}
      subtitle={truncate(convertCodeToText(code, id)) || null}
      trailing={id === alphabetId && <Icon name="check" color={colors.primaryText} />}
      style={styles.option}
      onPress={() => selectAlphabet(id)}
    />
  );

  return (
    <>
      <Touchable
        aria-label={t('morse.alphabet', {language: LANGUAGE_NAMES[alphabetId]})}
        style={styles.button}
        onPress={() => setOpen(true)}
        onLongPress={onLongPress}>
        <Badge icon="translate" label={alphabetId.toUpperCase()} color={colors.text} />
      </Touchable>
      {isOpen && (
        <Sheet title={t('morse.alphabetTitle')} onClose={() => setOpen(false)}>
          {MORSE_ALPHABET_IDS.map(renderOption)}
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  option: {minHeight: 52, paddingVertical: 8},
});

export default AlphabetPicker;
