import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {isFixStale} from '../../maps/geometry/fixes';
import {isOffRoute} from '../../maps/geometry/routeGeometry';
import {selectOffRouteM} from '../../redux/mapItems';
import {isOverdue} from '../../watch/contact';
import {isBatteryLow} from '../../watch/gearCheck';

const MAX_FONT_SCALE = 1.5;

const Fact = ({icon, label, value, note, isWarning}) => {
  const {colors} = useTheme();
  return (
    <View accessible style={styles.fact}>
      <Icon name={icon} size={22} color={colors.textSecondary} />
      <View style={styles.texts}>
        <AppText color={colors.textSecondary} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
        <View style={styles.values}>
          {note && (
            <AppText
              variant="caption"
              color={colors.textSecondary}
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {note}
            </AppText>
          )}
          <AppText
            variant="bodyBold"
            color={isWarning ? colors.warning : colors.text}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.value}>
            {value}
          </AppText>
        </View>
      </View>
    </View>
  );
};

/** What this phone knows of a member, each figure with its age. */
const MemberFacts = ({packId, member, fix, isOwn}) => {
  const {t} = useTranslation();
  const {formatAge, formatDistance} = useFormatters();
  const now = useNow();
  const offRouteM = useSelector(state => fix && selectOffRouteM(state, packId, fix));
  const {lastHeardAt, memberStatus: status} = member;

  const formatFix = () => {
    const age = fix.fixedAt === null ? t('map.marker.unknownAge') : formatAge(now - fix.fixedAt);
    return `${age} · ${t('map.marker.accuracy', {distance: formatDistance(fix.accuracyM)})}`;
  };

  const getBatteryProps = (batteryPct = null) =>
    batteryPct === null
      ? {value: t('members.facts.unknown')}
      : {
          value: t('units.percent', {value: batteryPct}),
          note: formatAge(now - status.reportedAt),
          isWarning: isBatteryLow(batteryPct),
        };

  return (
    <View>
      {!isOwn && (
        <Fact
          icon="access-point"
          label={t('members.facts.lastHeard')}
          value={lastHeardAt === null ? t('members.neverHeard') : formatAge(now - lastHeardAt)}
          isWarning={isOverdue(member, now)}
        />
      )}
      <Fact
        icon="map-marker-outline"
        label={t('content.position')}
        value={fix ? formatFix() : t('members.facts.unknown')}
        isWarning={fix && isFixStale(fix, now)}
      />
      {fix && isOffRoute(offRouteM, fix) && (
        <Fact
          icon="map-marker-path"
          label={t('members.facts.route')}
          value={t('routes.offRoute', {distance: formatDistance(offRouteM)})}
          isWarning
        />
      )}
      <Fact
        icon="cellphone"
        label={t('members.facts.phoneBattery')}
        {...getBatteryProps(status?.phoneBatteryPct)}
      />
      <Fact
        icon="radio-handheld"
        label={t('members.facts.radioBattery')}
        {...getBatteryProps(status?.radioBatteryPct)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fact: {minHeight: 40, padding: 4, flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  values: {maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline', gap: 8},
  value: {flexShrink: 1},
});

export default MemberFacts;
