export {TrafficClass} from '../transmission/trafficClasses';
