import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {useCommand} from '../../components/useCommand';
import {MAX_BUZZER_KEY_COUNT} from '../../protocol/buzzer';
import {isModelSupported} from '../../radio/rules/support';
import {selectPacks} from '../../redux/packs';
import {selectHasPairedRadio, selectIsRadioConnected} from '../../redux/radio';
import {saveSetting, selectIsBuzzerEnabled} from '../../redux/settings';

const selectActivePackCount = state =>
  selectPacks(state).filter(pack => pack.ownStatus === 'active').length;

const selectKeepsBuzzerKeys = state =>
  selectHasPairedRadio(state) && !selectIsRadioConnected(state) && selectPacks(state).length > 0;

/** For a dialog whose action deletes the buzzer keys from the radio, which needs a connection. */
export const BuzzerKeyWarning = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const keepsKeys = useSelector(selectKeepsBuzzerKeys);
  return keepsKeys && <AppText color={colors.warning}>{t('buzzer.keysRemain')}</AppText>;
};

const getWarningName = (radio, packCount) => {
  if (!radio.canSound) {
    return isModelSupported(radio) ? 'needsSetup' : 'otherModel';
  }
  return packCount > MAX_BUZZER_KEY_COUNT ? 'packLimit' : null;
};

const BuzzerSection = ({radio}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const isEnabled = useSelector(selectIsBuzzerEnabled);
  const warningName = getWarningName(radio, useSelector(selectActivePackCount));
  const isOn = isEnabled && Boolean(radio.canSound);
  return (
    <Section>
      <SwitchRow
        title={t('buzzer.title')}
        isOn={isOn}
        disabled={!radio.canSound}
        onChange={value => runCommand(saveSetting('isBuzzerEnabled', value))}
      />
      <View style={styles.notes}>
        <AppText variant="caption" color={colors.textSecondary}>
          {t(isOn ? 'buzzer.on' : 'buzzer.off')}
        </AppText>
        {warningName && (
          <AppText variant="caption" color={colors.warning}>
            {t(`buzzer.warnings.${warningName}`, {limit: MAX_BUZZER_KEY_COUNT})}
          </AppText>
        )}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  notes: {marginTop: -8, paddingHorizontal: 16, paddingBottom: 16, gap: 8},
});

export default BuzzerSection;
