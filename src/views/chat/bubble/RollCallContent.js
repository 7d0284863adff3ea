import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {useCommand} from '../../../components/useCommand';
import {useNow} from '../../../components/useNow';
import {formatNames} from '../../../locales/watchTexts';
import {isActive} from '../../../protocol/roster';
import {selectPack} from '../../../redux/packs';
import {selectReadOnlyReason} from '../../../redux/threads';
import {answerMessage} from '../../../redux/watch';
import {groupRollCall} from '../../../watch/requests';
import MemberGroupsSheet from '../../members/MemberGroupsSheet';
import RequestCard, {RequestButtons, RequestInset} from './RequestCard';

/** In the order of the card's rows. */
const getGroupIcons = colors => ({
  ok: {name: 'check-circle', color: colors.success},
  needHelp: {name: 'lifebuoy', color: colors.warning},
  received: {name: 'timer-sand', color: colors.textSecondary},
  unanswered: {name: 'timer-sand', color: colors.textSecondary},
  asking: {name: 'radar', color: colors.textSecondary},
  notReached: {name: 'access-point-off', color: colors.warning},
});

const OwnAnswer = ({message: {localId, ownAnswer}, askerName}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const createButton = (answer, variant) => {
    const isChosen = ownAnswer?.answer === answer;
    return {
      label: t(`stickers.${answer}`),
      icon: isChosen ? 'check' : undefined,
      variant: isChosen || !ownAnswer ? variant : 'translucent',
      'aria-selected': isChosen,
      onPress: () => runCommand(answerMessage({localId, answer})),
    };
  };
  const answerKey = ownAnswer?.isDelivered ? 'rollCall.answerDelivered' : 'rollCall.answerUnderWay';
  return (
    <>
      <RequestButtons
        buttons={[createButton('ok', 'success'), createButton('needHelp', 'warning')]}
      />
      <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
        {ownAnswer ? t(answerKey, {callsign: askerName}) : t('rollCall.positionNote')}
      </AppText>
    </>
  );
};

/** The live card of a roll call. Its rows open the full list of names, with those who are OK last. */
const RollCallContent = ({message, onLongPress}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const now = useNow();
  const pack = useSelector(state => selectPack(state, message.packId));
  const canAnswer = useSelector(state => !message.isOwn && !selectReadOnlyReason(state, message));
  const [isListOpen, setListOpen] = useState(false);
  if (!pack) {
    return null;
  }

  const nodeIdsByState = groupRollCall(message, pack.members.filter(isActive), now);
  const groups = Object.entries(getGroupIcons(colors))
    .filter(([state]) => nodeIdsByState[state])
    .map(([state, icon]) => ({
      state,
      icon,
      nodeIds: nodeIdsByState[state],
      title: t(`rollCall.groups.${state}`, {count: nodeIdsByState[state].length}),
    }));

  const renderGroup = ({icon, nodeIds, title}) => (
    <View key={title} style={styles.group}>
      <Icon {...icon} size={20} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" maxFontSizeMultiplier={1.4} style={styles.text}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={colors.textSecondary}
          maxFontSizeMultiplier={1.4}
          style={styles.text}>
          {formatNames(t, pack, nodeIds)}
        </AppText>
      </View>
    </View>
  );

  return (
    <RequestCard icon="hand-wave" title={t('rollCall.question')}>
      {canAnswer && (
        <OwnAnswer message={message} askerName={formatNames(t, pack, [message.senderNodeId])} />
      )}
      {groups.length > 0 && (
        <Touchable testID="roll-call" onPress={() => setListOpen(true)} onLongPress={onLongPress}>
          <RequestInset>{groups.map(renderGroup)}</RequestInset>
        </Touchable>
      )}
      {isListOpen && (
        <MemberGroupsSheet
          packId={pack.id}
          title={t('rollCall.question')}
          groups={sortBy(groups, ({state}) => state === 'ok')}
          onClose={() => setListOpen(false)}
        />
      )}
    </RequestCard>
  );
};

const styles = StyleSheet.create({
  group: {flexDirection: 'row', alignItems: 'center', gap: 8},
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  text: {maxWidth: '100%'},
});

export default RollCallContent;
