import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {useCommand} from '../../components/useCommand';
import {Route} from '../../navigation/routes';
import {hideNotice, showNotice} from '../../redux/app';
import {selectActivePackId} from '../../redux/packs';
import {selectOwnSosLocalId, startSos} from '../../redux/sos';
import SosHoldProgress from './SosHoldProgress';

// A gloved or shaking thumb drifts during the hold.
const PRESS_RETENTION_OFFSET = 60;

/** Starts an SOS in the active pack when held. While that SOS is open, a press leads back to it. */
const SosButton = () => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {runCommand, isPending} = useCommand();
  const packId = useSelector(selectActivePackId);
  const ownSosLocalId = useSelector(state => selectOwnSosLocalId(state, packId));
  const [isHolding, setHolding] = useState(false);
  // Releasing a completed hold also fires onPress, which must not count as a short tap.
  const isHoldCompleteRef = useRef(false);
  const hasOwnSos = ownSosLocalId !== null;

  const openSos = localId => navigation.navigate(Route.SOS, {localId});
  const sendSos = () => runCommand(startSos(packId), {onSuccess: openSos});

  const startHold = () => {
    isHoldCompleteRef.current = false;
    Keyboard.dismiss();
    dispatch(hideNotice());
    setHolding(!hasOwnSos);
  };

  const completeHold = () => {
    isHoldCompleteRef.current = true;
    setHolding(false);
    sendSos();
  };

  const handlePress = () => {
    if (hasOwnSos) {
      openSos(ownSosLocalId);
    } else if (!isHoldCompleteRef.current) {
      dispatch(showNotice({key: 'sos.button.holdHint'}));
    }
  };

  return (
    <>
      <Touchable
        isRepeatable
        aria-label={t('content.sos')}
        accessibilityHint={t(hasOwnSos ? 'sos.button.openHint' : 'sos.button.holdHint')}
        accessibilityActions={[{name: 'sendSos', label: t('sos.button.send')}]}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        style={styles.button}
        onAccessibilityAction={sendSos}
        onPressIn={startHold}
        onPressOut={() => setHolding(false)}
        onPress={handlePress}>
        {isPending ? (
          <ActivityIndicator color={colors.onSos} />
        ) : (
          <AppText color={colors.onSos} maxFontSizeMultiplier={1.2} style={styles.label}>
            {t('content.sos')}
          </AppText>
        )}
      </Touchable>
      {isHolding && <SosHoldProgress onComplete={completeHold} />}
    </>
  );
};

const useStyles = createStyleHook(colors => ({
  button: {
    // A touch that starts on the label would be lost when the spinner replaces the label.
    pointerEvents: 'box-only',
    minWidth: 70,
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.sos,
  },
  label: {fontWeight: '900', letterSpacing: 0.8, userSelect: 'none'},
}));

export default SosButton;
