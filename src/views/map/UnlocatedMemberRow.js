import {useTranslation} from 'react-i18next';

import Avatar from '../../components/Avatar';
import {MemberButton} from '../members/MemberSheet';
import {useMemberWarning} from '../members/useMemberWarning';
import {SUMMARY_ICON_SIZE, SummaryRow} from './markers/MarkerSummary';

/** A member who has no pin. It opens their sheet, which can ask for their position. */
const UnlocatedMemberRow = ({pack, member, style}) => {
  const {t} = useTranslation();
  const warning = useMemberWarning(pack, member);
  const memberProps = {packId: pack.id, nodeId: member.nodeId};
  return (
    <MemberButton {...memberProps} accessibilityHint={t('map.marker.openHint')} style={style}>
      <SummaryRow
        leading={<Avatar {...memberProps} size={SUMMARY_ICON_SIZE} />}
        title={member.callsign}
        captions={[warning, {text: t('map.list.notShared')}]}
      />
    </MemberButton>
  );
};

export default UnlocatedMemberRow;
