import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {useCommand} from '../../components/useCommand';
import {useNow} from '../../components/useNow';
import {selectBudget} from '../../redux/outbox';
import {selectIsRadioConnected} from '../../redux/radio';
import {estimateCost} from '../../redux/threads';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';

const TILE_SIZE = 40;

/** The airtime of `content`, and what would keep it from being sent at once. */
const PhotoCost = ({threadId, content}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const budget = useSelector(selectBudget);
  const isConnected = useSelector(selectIsRadioConnected);
  const currentMinute = Math.floor(useNow() / MINUTE_MS);
  const [cost, setCost] = useState(null);

  // The wait changes with the budget and with the time.
  useEffect(() => {
    runCommand(estimateCost({threadId, content}), {onSuccess: setCost});
  }, [budget, content, currentMinute, runCommand, threadId]);

  if (!cost || !budget) {
    return null;
  }
  return (
    <Section>
      <ListRow
        leading={<IconTile icon="timer-outline" size={TILE_SIZE} />}
        title={t('photo.cost', {seconds: Math.ceil(cost.airtimeMs / SECOND_MS)})}
        subtitle={t('photo.budget', {
          remainingSeconds: Math.floor(budget.remainingMs / SECOND_MS),
          totalSeconds: budget.totalMs / SECOND_MS,
        })}
      />
      {cost.waitMs > 0 && (
        <ListRow
          leading={<IconTile icon="timer-sand" color={colors.warning} size={TILE_SIZE} />}
          title={t('photo.waitTitle', {count: Math.ceil(cost.waitMs / MINUTE_MS)})}
          subtitle={t('photo.waitMessage')}
        />
      )}
      {!isConnected && (
        <ListRow
          leading={<IconTile icon="bluetooth-off" color={colors.warning} size={TILE_SIZE} />}
          title={t('common.radioNotConnected')}
          subtitle={t('photo.disconnectedMessage')}
        />
      )}
    </Section>
  );
};

export default PhotoCost;
