import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import Header from '../../components/Header';
import {useFormatters} from '../../components/useFormatters';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useNow} from '../../components/useNow';
import {closeScreen} from '../../navigation/routes';
import ConfirmationRows from './ConfirmationRows';
import {ShareFactsAction} from './RescueCard';
import SosPage, {SosCard, SosRow} from './SosPage';
import {useEndedSosStatus, useSosSummary} from './sosTexts';
import {useRescueFacts} from './useRescueFacts';

/** The record of an SOS that is not open: its times, positions and confirmations. */
const EndedSosView = ({sos}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const navigation = useNavigation();
  const now = useNow();
  const {callsign} = useMemberLabel(sos.packId, sos.senderNodeId);
  const {title, detail, explanation} = useEndedSosStatus(sos);
  const firstFacts = useRescueFacts(sos.packId, sos.firstFix);
  const lastFacts = useRescueFacts(sos.packId, sos.fix);
  const summary = [callsign, useSosSummary(sos)].filter(Boolean).join(' · ');
  const period = t('sos.record.period', {
    start: formatTimestamp(sos.startedAt, now),
    end: formatTimestamp(sos.endedAt, now),
  });
  const isEndQueued = sos.endStatus === 'queued';

  const renderPosition = (facts, label) => (
    <SosRow
      icon="map-marker"
      title={facts.coordinates}
      subtitle={`${label}\n${facts.measurement}`}
    />
  );

  return (
    <SosPage
      header={<Header title={title} />}
      actions={<ShareFactsAction headlines={[title, summary, period]} facts={lastFacts} />}
      mainButton={<Button label={t('common.close')} onPress={() => closeScreen(navigation)} />}>
      <SosCard>
        <SosRow
          icon={isEndQueued ? 'alert' : 'alarm-light-off'}
          iconColor={isEndQueued ? colors.warning : colors.text}
          title={detail}
          subtitle={explanation}
        />
      </SosCard>
      <SosCard>
        <SosRow icon="clock-outline" title={period} subtitle={summary} />
        {firstFacts?.coordinates !== lastFacts?.coordinates &&
          renderPosition(firstFacts, t('sos.record.firstPosition'))}
        {lastFacts && renderPosition(lastFacts, t('sos.record.lastPosition'))}
      </SosCard>
      {sos.confirmations.length > 0 && (
        <SosCard>
          <ConfirmationRows confirmations={sos.confirmations} />
        </SosCard>
      )}
    </SosPage>
  );
};

export default EndedSosView;
