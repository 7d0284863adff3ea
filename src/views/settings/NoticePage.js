import Header from '../../components/Header';
import Screen from '../../components/Screen';
import StatusMessage from '../../components/StatusMessage';
import TipList from '../../components/TipList';

/** A screen that is only read: `children`, a headline with its summary, and `tips` as in TipList. */
const NoticePage = ({title, illustration, headline, summary, tips, children}) => (
  <Screen header={<Header title={title} />}>
    {children}
    <StatusMessage illustration={illustration} title={headline} message={summary} />
    <TipList tips={tips} />
  </Screen>
);

export default NoticePage;
