import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Illustration from '../../components/illustrations/Illustration';
import NameField from '../../components/NameField';
import Screen from '../../components/Screen';
import {useCommand} from '../../components/useCommand';
import {openSharingChoice} from '../../navigation/routes';
import {MAX_CALLSIGN_LENGTH, MAX_PACK_NAME_LENGTH} from '../../protocol/limits';
import {findNameError} from '../../protocol/userText';
import {createPack, selectLatestCallsign} from '../../redux/membership';
import CallsignField from './CallsignField';

const CreatePackScreen = ({navigation}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const latestCallsign = useSelector(selectLatestCallsign);
  const [name, setName] = useState('');
  const [callsign, setCallsign] = useState(latestCallsign);
  const [isSubmitted, setSubmitted] = useState(false);
  const nameInputRef = useRef(null);
  const callsignInputRef = useRef(null);

  // Focus scrolls an invalid field into view.
  const submitForm = () => {
    setSubmitted(true);
    if (findNameError(name, MAX_PACK_NAME_LENGTH)) {
      nameInputRef.current.focus();
    } else if (findNameError(callsign, MAX_CALLSIGN_LENGTH)) {
      callsignInputRef.current.focus();
    } else if (!isPending) {
      runCommand(createPack({name, callsign}), {onSuccess: () => openSharingChoice(navigation)});
    }
  };

  return (
    <Screen
      header={<Header title={t('packs.create')} />}
      footer={<Button label={t('packs.create')} isLoading={isPending} onPress={submitForm} />}>
      <View style={styles.form}>
        <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
          {t('packs.createIntro')}
        </AppText>
        <NameField
          ref={nameInputRef}
          autoFocus
          label={t('packs.name')}
          hint={t('packs.nameHint')}
          value={name}
          maxNameLength={MAX_PACK_NAME_LENGTH}
          isSubmitted={isSubmitted}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={setName}
          onSubmitEditing={() => callsignInputRef.current.focus()}
        />
        <CallsignField
          ref={callsignInputRef}
          value={callsign}
          isSubmitted={isSubmitted}
          onChangeText={setCallsign}
          onSubmitEditing={submitForm}
        />
      </View>
      <Illustration isCentered name="singleTent" />
    </Screen>
  );
};

const styles = StyleSheet.create({
  form: {gap: 24},
});

export default CreatePackScreen;
