import partition from 'lodash/partition';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import LinkRow from '../../components/LinkRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useFormatters} from '../../components/useFormatters';
import {useIsNarrow} from '../../components/useIsNarrow';
import {useMemberSubtitle} from '../../components/useMemberSubtitle';
import {useNow} from '../../components/useNow';
import {Route} from '../../navigation/routes';
import {isActive} from '../../protocol/roster';
import {selectActivePack} from '../../redux/packs';
import {listGearProblems} from '../../watch/gearCheck';
import CountSummary from './CountSummary';

const PROBLEM_ICONS = {
  notHeard: 'access-point-off',
  noReport: 'timer-sand',
  phoneBattery: 'battery-20',
  radioBattery: 'battery-20',
  oldApp: 'update',
  alertsOff: 'bell-off-outline',
  locationOff: 'map-marker-off-outline',
  locationApproximate: 'map-marker-radius-outline',
  noMap: 'map-outline',
};

// The screens that solve this phone's own problems.
const REMEDIES = [
  {
    problems: ['alertsOff', 'locationOff', 'locationApproximate'],
    icon: 'bell-outline',
    labelKey: 'settings.alerts.title',
    routeName: Route.ALERTS,
  },
  {
    problems: ['noMap'],
    icon: 'download',
    labelKey: 'offlineMaps.title',
    routeName: Route.OFFLINE_MAPS,
  },
];

const GearRow = ({pack, member, problems, now}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const isNarrow = useIsNarrow();
  const {nodeId, callsign, memberStatus: status} = member;
  const lastHeard = useMemberSubtitle(member, false);

  const formatProblem = problem =>
    problem === 'notHeard' ? lastHeard.text : t(`gearCheck.problems.${problem}`, {...status});
  const listFigures = () =>
    ['phoneBattery', 'radioBattery']
      .filter(name => status[`${name}Pct`] !== null && !problems.includes(name))
      .map(formatProblem);

  return (
    <View accessible testID="gear-row" style={styles.row}>
      {!isNarrow && <Avatar packId={pack.id} nodeId={nodeId} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="bodyBold" style={styles.text}>
            {callsign}
          </AppText>
          {nodeId === pack.ownNodeId && <Badge label={t('common.you')} />}
        </View>
        {problems.map(problem => (
          <View key={problem} style={styles.line}>
            <Icon name={PROBLEM_ICONS[problem]} size={18} color={colors.warning} />
            <AppText color={colors.warning} maxFontSizeMultiplier={1.5} style={styles.text}>
              {formatProblem(problem)}
            </AppText>
          </View>
        ))}
        {status && (
          <AppText variant="caption" color={colors.textSecondary}>
            {[...listFigures(), formatAge(now - status.reportedAt)].join(' · ')}
          </AppText>
        )}
      </View>
      {problems.length === 0 && (
        <Icon name="check-circle" color={colors.success} style={styles.check} />
      )}
    </View>
  );
};

/** Whether each phone could raise, hear and place an alarm, as it last reported. */
const GearCheckScreen = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const now = useNow();
  const pack = useSelector(selectActivePack);
  const results = (pack?.members ?? [])
    .filter(isActive)
    .map(member => ({member, problems: listGearProblems(pack, member, now)}));
  const [readyResults, otherResults] = partition(results, ({problems}) => problems.length === 0);
  const ownResult = results.find(({member}) => member.nodeId === pack.ownNodeId);
  const remedies = REMEDIES.filter(({problems}) =>
    problems.some(problem => ownResult?.problems.includes(problem)),
  );

  const renderSection = (title, sectionResults) =>
    sectionResults.length > 0 && (
      <Section title={title}>
        {sectionResults.map(result => (
          <GearRow key={result.member.nodeId} pack={pack} now={now} {...result} />
        ))}
      </Section>
    );

  return (
    <Screen header={<Header title={t('gearCheck.title')} />}>
      <Section isPadded>
        <CountSummary
          partCount={readyResults.length}
          totalCount={results.length}
          caption={t('gearCheck.readyCaption')}
          groups={[
            {color: colors.success, count: readyResults.length},
            {color: colors.attentionRing, count: otherResults.length},
          ]}
        />
        <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
          {t('gearCheck.explanation')}
        </AppText>
      </Section>
      {remedies.length > 0 && (
        <Section title={t('gearCheck.remediesTitle')}>
          {remedies.map(({icon, labelKey, routeName}) => (
            <LinkRow key={routeName} icon={icon} label={t(labelKey)} routeName={routeName} />
          ))}
        </Section>
      )}
      {renderSection(t('gearCheck.notReady'), otherResults)}
      {renderSection(t('gearCheck.ready'), readyResults)}
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 16, paddingVertical: 12, flexDirection: 'row', gap: 12},
  texts: {flex: 1, gap: 2},
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
  text: {flexShrink: 1},
  check: {alignSelf: 'center'},
});

export default GearCheckScreen;
