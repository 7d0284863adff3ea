import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {palette} from '../../assets/palette';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import StatusLine from '../../components/StatusLine';
import Touchable from '../../components/Touchable';
import {selectConnectionStatus} from '../../redux/pairing';
import BatteryLevel from './BatteryLevel';

/** The paired radio's name, connection and battery. The battery wraps when the row is too narrow. */
const RadioSummary = ({radio, onPress}) => {
  const {t} = useTranslation();
  const status = useSelector(selectConnectionStatus);
  const isConnected = status === 'connected';
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.summary} onPress={onPress}>
      <IconTile
        icon="radio-handheld"
        color={isConnected ? palette.primaryText : palette.textSecondary}
      />
      <View style={styles.facts}>
        <View style={styles.identity}>
          <AppText
            variant="bodyBold"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.3}>
            {radio.name}
          </AppText>
          <StatusLine
            isOk={isConnected}
            text={t(`radio.statuses.${status}`)}
            maxFontSizeMultiplier={1.5}
          />
        </View>
        {isConnected && (
          <BatteryLevel batteryPct={radio.batteryPct} isCharging={radio.isCharging} />
        )}
      </View>
      {onPress && <Icon name="chevron-right" size={20} color={palette.textSecondary} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  summary: {padding: 16, flexDirection: 'row', alignItems: 'center', gap: 12},
  facts: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  identity: {flexGrow: 1, flexShrink: 1},
});

export default RadioSummary;
