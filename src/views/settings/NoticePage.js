import {View} from 'react-native';

import Header from '../../components/Header';
import Screen from '../../components/Screen';
import StatusMessage from '../../components/StatusMessage';
import TipList from '../../components/TipList';

/** A screen that is only read: `children`, a headline with its summary, and `tips` as in TipList. */
const NoticePage = ({title, icon, headline, summary, tips, children}) => (
  <Screen header={<Header title={title} />}>
    {children}
    <View>
      <StatusMessage icon={icon} title={headline} message={summary} />
    </View>
    <TipList tips={tips} />
  </Screen>
);

export default NoticePage;
