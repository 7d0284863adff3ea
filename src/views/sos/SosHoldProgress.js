import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {applyOpacity, createStyleHook, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import {ThemedPortal} from '../../components/ModalPortal';
import {useServices} from '../../components/ServicesContext';
import {useCommand} from '../../components/useCommand';
import {useNow} from '../../components/useNow';
import {listSosPackIds} from '../../redux/sos';
import SosDisc from './SosDisc';
import {usePackNames} from './sosTexts';

export const SOS_HOLD_MS = 1500;
const REDRAW_INTERVAL_MS = 25;
const RING_SIZE = 200;
const RING_WIDTH = 12;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {cx: '50%', cy: '50%', r: RING_RADIUS, fill: 'none', strokeWidth: RING_WIDTH};

/**
 * A ring in the middle of the screen, where the thumb does not cover it.
 * It calls `onComplete` if it stays mounted for SOS_HOLD_MS.
 */
const SosHoldProgress = ({packId, onComplete}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {clock} = useServices();
  const {runCommand} = useCommand();
  const [packIds, setPackIds] = useState([packId]);
  const packNames = usePackNames(packIds);
  const now = useNow(REDRAW_INTERVAL_MS);
  const [startedAt] = useState(now);
  const handleTimeout = useEffectEvent(onComplete);

  useEffect(() => {
    const timerId = clock.setTimeout(() => handleTimeout(), SOS_HOLD_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock]);

  useEffect(() => {
    runCommand(listSosPackIds(packId), {onSuccess: setPackIds});
  }, [packId, runCommand]);

  const remainingFraction = Math.max(0, 1 - (now - startedAt) / SOS_HOLD_MS);
  return (
    <ThemedPortal>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={styles.gauge}>
          <View style={styles.ring}>
            <Svg width={RING_SIZE} height={RING_SIZE}>
              <Circle {...RING_PROPS} stroke={applyOpacity(colors.text, 0.16)} />
              <Circle
                {...RING_PROPS}
                stroke={colors.text}
                strokeLinecap="round"
                strokeDasharray={[RING_LENGTH, RING_LENGTH]}
                strokeDashoffset={RING_LENGTH * remainingFraction}
              />
            </Svg>
          </View>
          <SosDisc size={152} />
        </View>
        <AppText variant="display" isCentered>
          {t('sos.button.holdTitle')}
        </AppText>
        <AppText isCentered>{t('sos.button.holdMessage', {pack: packNames})}</AppText>
      </View>
    </ThemedPortal>
  );
};

const useStyles = createStyleHook(colors => ({
  backdrop: {
    padding: 32,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    pointerEvents: 'none',
    backgroundColor: colors.sosBackground,
  },
  gauge: {
    width: RING_SIZE,
    height: RING_SIZE,
    marginBottom: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at its rightmost point.
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
}));

export default SosHoldProgress;
