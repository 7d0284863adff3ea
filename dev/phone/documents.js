import noop from 'lodash/noop';

import {writeGpx} from '../../src/codecs/gpx';
import {HUT_POINT, SCREE_POSITION, WATER_POINT} from '../../src/demo/samplePositions';
import {listSampleRoutePoints} from '../../src/demo/sampleRoute';
import {createHike} from '../../test/fakes/hikes';
import {pickComputerFile} from './pickComputerFile';

const FILE_CHOICE = 'Choose a file';
const SAMPLE_FILES = {
  'hut-walk.gpx': () => ({
    tracks: [{name: 'Up to Planika hut', segments: [listSampleRoutePoints()]}],
    waypoints: [
      {name: 'Planika hut', ...HUT_POINT},
      {name: 'Spring', ...WATER_POINT},
      {name: 'Loose scree', symbol: 'Danger Area', ...SCREE_POSITION},
    ],
  }),
  'long-trail.gpx': () => ({
    tracks: [{name: 'Alpine trail', segments: [createHike({pointCount: 8000, stepM: 20})]}],
    waypoints: [],
  }),
};

/** The `documents` service. A file is an object URL, and no other app opens one. */
export const createDocuments = ({showDialog}) => ({
  pickFile: async () => {
    const choices = [...Object.keys(SAMPLE_FILES), FILE_CHOICE];
    const choice = await showDialog({title: 'Files', choices});
    if (choice === FILE_CHOICE) {
      return pickComputerFile('');
    }
    return choice ? URL.createObjectURL(new Blob([await writeGpx(SAMPLE_FILES[choice]())])) : null;
  },
  readFile: async (uri, {assertSize}) => {
    const blob = await (await fetch(uri)).blob();
    assertSize(blob.size);
    return new Uint8Array(await blob.arrayBuffer());
  },
  watchOpenedFiles: () => noop,
});
