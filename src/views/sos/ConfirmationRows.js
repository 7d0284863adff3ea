import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import {useFormatters} from '../../components/useFormatters';
import {selectMember} from '../../redux/packs';
import {SosRow} from './SosPage';

const MAX_ROW_COUNT = 3;

/** One row for each of the first MAX_ROW_COUNT `confirmations`, and one that names the others. */
const ConfirmationRows = ({confirmations}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const callsigns = useSelector(
    state =>
      confirmations.map(
        ({packId, nodeId}) =>
          selectMember(state, packId, nodeId)?.callsign ?? t('common.unknownMember'),
      ),
    shallowEqual,
  );
  const otherCallsigns = callsigns.slice(MAX_ROW_COUNT);
  return (
    <>
      {confirmations
        .slice(0, MAX_ROW_COUNT)
        .map(({packId, nodeId, confirmedAt, isActiveMember}, index) => (
          <SosRow
            key={`${packId}/${nodeId}`}
            icon="account-check"
            iconColor={isActiveMember ? colors.success : colors.textSecondary}
            title={t('sos.confirmers.confirmedBy', {callsign: callsigns[index]})}
            subtitle={!isActiveMember && t('sos.confirmers.notMember')}
            trailing={
              <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
                {formatTime(confirmedAt)}
              </AppText>
            }
          />
        ))}
      {otherCallsigns.length > 0 && (
        <SosRow
          icon="account-multiple-check"
          iconColor={colors.success}
          title={t('sos.confirmers.others', {otherCount: otherCallsigns.length})}
          subtitle={otherCallsigns.join(', ')}
        />
      )}
    </>
  );
};

export default ConfirmationRows;
