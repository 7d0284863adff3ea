import {useSelector} from 'react-redux';

import {selectMember} from '../../redux/packs';
import {useMemberSubtitle} from '../members/useMemberSubtitle';

/** Returns the {text, color} that says when another member was last heard. */
export const useLastHeard = (packId, nodeId) => {
  const lastHeardAt = useSelector(
    state => selectMember(state, packId, nodeId)?.lastHeardAt ?? null,
  );
  return useMemberSubtitle({lastHeardAt}, false);
};
