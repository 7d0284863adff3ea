import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import LinkRow from '../../components/LinkRow';
import Section from '../../components/Section';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useIsNarrow} from '../../components/useIsNarrow';
import {useNow} from '../../components/useNow';
import {openHomeTab, Route} from '../../navigation/routes';
import {selectSosEvents} from '../../redux/sos';
import {sendRollCall} from '../../redux/watch';
import {findIsolation, listFlaggedNodeIds} from '../../watch/concerns';
import {isInContact, listOtherMembers} from '../../watch/contact';
import {getSpreadM} from '../../watch/formation';
import {getSnoozeEnd, PACK_SNOOZE_ID} from '../../watch/snoozes';
import {canLeadTrip} from '../../watch/trips';
import ConcernNote from './ConcernNote';
import CountSummary from './CountSummary';
import TripSheet from './TripSheet';

const MIN_SHOWN_SPREAD_M = 100;

const ContactSummary = ({pack, ownFix}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const now = useNow();
  const members = listOtherMembers(pack);
  const flaggedNodeIds = listFlaggedNodeIds(pack, useSelector(selectSosEvents));
  const flaggedCount = flaggedNodeIds.length;
  const otherMembers = members.filter(({nodeId}) => !flaggedNodeIds.includes(nodeId));
  const contactCount = otherMembers.filter(member => isInContact(member, now)).length;
  const spreadM = getSpreadM(pack, ownFix, now);
  const captions = [
    flaggedCount > 0
      ? t(flaggedCount === 1 ? 'watch.needsLook' : 'watch.needLook')
      : t('watch.inContact'),
    spreadM >= MIN_SHOWN_SPREAD_M && t('watch.spread', {distance: formatDistance(spreadM)}),
  ];
  return (
    <CountSummary
      partCount={flaggedCount || contactCount}
      totalCount={members.length}
      caption={compact(captions).join(' · ')}
      groups={[
        {color: colors.success, count: contactCount},
        {color: colors.outline, count: otherMembers.length - contactCount},
        {color: colors.attentionRing, count: flaggedCount},
      ]}
    />
  );
};

/** Says whether a trip runs and the watch is on, and opens their settings. */
const TripRow = ({pack}) => {
  const {t} = useTranslation();
  const {formatEndTime} = useFormatters();
  const now = useNow();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const {trip, watch} = pack;
  const nightEndsAt = getSnoozeEnd(watch, PACK_SNOOZE_ID);
  const idleLabel = t(canLeadTrip(pack) ? 'trips.startTitle' : 'trips.none');
  const watchText =
    nightEndsAt === null
      ? t('watch.isOn')
      : t('watch.snoozedUntil', {time: formatEndTime(nightEndsAt, now)});
  return (
    <>
      <ActionRow
        icon="hiking"
        label={trip ? t('trips.until', {time: formatEndTime(trip.endsAt, now)}) : idleLabel}
        value={watch.until === null ? t('watch.isOff') : watchText}
        trailingIcon="chevron-right"
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && <TripSheet pack={pack} onClose={() => setSheetOpen(false)} />}
    </>
  );
};

/** The top of the Pack tab: how the pack is doing, and the ways to find out more. */
const PackSummary = ({pack, ownFix}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand, isPending} = useCommand();
  const isNarrow = useIsNarrow();
  const isolation = findIsolation(pack);
  const buttonStyle = [styles.button, !isNarrow && styles.halfButton];

  return (
    <View style={styles.cards}>
      {pack.memberCount > 1 && (
        <Section isPadded>
          <ContactSummary pack={pack} ownFix={ownFix} />
          {isolation && <ConcernNote pack={pack} concerns={[isolation]} />}
          <View style={[styles.buttons, !isNarrow && styles.buttonRow]}>
            <Button
              icon="hand-wave"
              label={t('content.rollCall')}
              isLoading={isPending}
              style={buttonStyle}
              onPress={() =>
                runCommand(sendRollCall(pack.id), {onSuccess: () => openHomeTab(navigation)})
              }
            />
            <Button
              variant="secondary"
              icon="clipboard-check-outline"
              label={t('gearCheck.title')}
              style={buttonStyle}
              onPress={() => navigation.navigate(Route.GEAR_CHECK)}
            />
          </View>
        </Section>
      )}
      <Section>
        <TripRow pack={pack} />
        {pack.sharingChoice === null && (
          <LinkRow
            icon="map-marker-question-outline"
            label={t('positionSharing.label')}
            value={t('positionSharing.notChosen')}
            valueColor={colors.primaryText}
            routeName={Route.SHARING_CHOICE}
            params={{returnsBack: true}}
          />
        )}
      </Section>
    </View>
  );
};

const styles = StyleSheet.create({
  cards: {paddingTop: 12, gap: 8},
  buttons: {marginTop: 2, gap: 8},
  buttonRow: {flexDirection: 'row'},
  button: {minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 8},
  halfButton: {flex: 1},
});

export default PackSummary;
