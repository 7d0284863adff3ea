import {useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {selectActivePackId} from '../../redux/packs';
import HomeHeader from '../home/HomeHeader';
import MemberTitle from './MemberTitle';
import ThreadView from './ThreadView';

const DirectThreadScreen = ({route}) => {
  const {nodeId} = route.params;
  const {bottom} = useSafeAreaInsets();
  const activePackId = useSelector(selectActivePackId);
  const [packId] = useState(activePackId);

  // When the active pack changes, the screen stays mounted until it has slid out.
  if (packId !== activePackId) {
    return null;
  }
  return (
    <>
      <HomeHeader hasBackButton>
        <MemberTitle packId={packId} nodeId={nodeId} />
      </HomeHeader>
      <ThreadView key={nodeId} packId={packId} threadId={nodeId} bottomInset={bottom} />
    </>
  );
};

export default DirectThreadScreen;
