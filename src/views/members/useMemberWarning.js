import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {describeConcern} from '../../locales/watchTexts';
import {selectOpenSosOfSender} from '../../redux/sos';
import {findMainConcern, needsLook} from '../../watch/concerns';

/** Returns the {text, color} of the member's open SOS, or else of their main concern, or null. */
export const useMemberWarning = (pack, member) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const sos = useSelector(state =>
    selectOpenSosOfSender(state, {packId: pack.id, senderNodeId: member.nodeId}),
  );
  if (sos) {
    const since = t('sos.details.since', {time: formatters.formatTimestamp(sos.startedAt, now)});
    return {text: `${t('content.sos')} · ${since}`, color: colors.sosText};
  }
  const concern = findMainConcern(pack, member.nodeId);
  return (
    concern && {
      text: describeConcern({t, formatters, now}, concern, member),
      color: needsLook(pack, member.nodeId) ? colors.warning : colors.textSecondary,
    }
  );
};
