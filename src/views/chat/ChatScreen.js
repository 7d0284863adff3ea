import {useSelector} from 'react-redux';

import {PACK_THREAD_ID} from '../../protocol/threads';
import {selectActivePackId} from '../../redux/packs';
import PackHeader from '../home/PackHeader';
import ThreadView from './ThreadView';

const ChatScreen = () => {
  const packId = useSelector(selectActivePackId);
  return (
    <>
      <PackHeader />
      {packId && <ThreadView key={packId} packId={packId} threadId={PACK_THREAD_ID} />}
    </>
  );
};

export default ChatScreen;
