import SosSummary from './SosSummary';
import {useEndedSosStatus} from './useEndedSosStatus';

const EndedSosSummary = ({sos}) => {
  const {title, detail} = useEndedSosStatus(sos);
  return <SosSummary isEnded title={title} detail={detail} />;
};

export default EndedSosSummary;
