import {useSelector} from 'react-redux';

import {useMemberSubtitle} from '../../components/useMemberSubtitle';
import {selectLastHeardAt} from '../../redux/packs';

/** Returns the {text, color} that says when another member was last heard. */
export const useLastHeard = (packId, nodeId) => {
  const lastHeardAt = useSelector(state => selectLastHeardAt(state, packId, nodeId));
  return useMemberSubtitle({lastHeardAt}, false);
};
