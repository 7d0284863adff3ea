import noop from 'lodash/noop';
import once from 'lodash/once';

import {createAlarmWav} from '../assets/alarmSound';

const createLoopingAudio = () => {
  const audio = new Audio(URL.createObjectURL(new Blob([createAlarmWav(1)], {type: 'audio/wav'})));
  audio.loop = true;
  return audio;
};

export const createAlarm = ({setSystem}) => {
  const getAudio = once(createLoopingAudio);
  return {
    startAlarm: async () => {
      setSystem({isVibrating: true});
      // A browser refuses sound before the first click.
      getAudio().play().catch(noop);
    },
    stopAlarm: async () => {
      setSystem({isVibrating: false});
      getAudio().pause();
    },
  };
};
