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
import {selectOwnSos, startSos} from '../../redux/sos';
import SosHoldProgress from './SosHoldProgress';

// A gloved or shaking thumb drifts during the hold.
const PRESS_RETENTION_OFFSET = 60;

/**
 * Starts an SOS when held. While that SOS is open, a press leads back to it. `isOutlined` sets it
 * apart on the screen of another member's SOS.
 */
const SosButton = ({isOutlined}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {runCommand, isPending} = useCommand();
  const packId = useSelector(selectActivePackId);
  const ownSosLocalId = useSelector(state => selectOwnSos(state)?.localId ?? null);
  const [isHolding, setHolding] = useState(false);
  // Releasing a completed hold also fires onPress, which must not count as a short tap.
  const isHoldCompleteRef = useRef(false);
  const hasOwnSos = ownSosLocalId !== null;

  const color = isOutlined ? colors.text : colors.onSos;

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
        style={[styles.button, isOutlined && styles.outlined]}
        onAccessibilityAction={sendSos}
        onPressIn={startHold}
        onPressOut={() => setHolding(false)}
        onPress={handlePress}>
        {isPending ? (
          <ActivityIndicator color={color} />
        ) : (
          <AppText
            color={color}
            maxFontSizeMultiplier={1.2}
            style={[styles.label, isOutlined && styles.outlinedLabel]}>
            {t(isOutlined ? 'sos.button.mine' : 'content.sos')}
          </AppText>
        )}
      </Touchable>
      {isHolding && <SosHoldProgress packId={packId} onComplete={completeHold} />}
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
  outlined: {borderWidth: 1, borderColor: colors.textSecondary, backgroundColor: 'transparent'},
  outlinedLabel: {fontSize: 13, fontWeight: '700', letterSpacing: 0},
  label: {fontWeight: '900', letterSpacing: 0.8, userSelect: 'none'},
}));

export default SosButton;
