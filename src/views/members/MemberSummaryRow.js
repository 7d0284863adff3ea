import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import RoleBadge from '../../components/RoleBadge';
import {useMemberSubtitle} from '../../components/useMemberSubtitle';

/** An active member in a sheet or dialog. */
const MemberSummaryRow = ({pack, member, ...rowProps}) => {
  const subtitle = useMemberSubtitle(member, member.nodeId === pack.ownNodeId);
  return (
    <ListRow
      leading={<Avatar packId={pack.id} nodeId={member.nodeId} />}
      title={member.callsign}
      badges={<RoleBadge memberRole={member.role} />}
      subtitle={subtitle.text}
      subtitleColor={subtitle.color}
      {...rowProps}
    />
  );
};

export default MemberSummaryRow;
