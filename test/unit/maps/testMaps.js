import {createFakeMapProvider} from '../../fakes/fakeMapProvider';
import {createConnection} from '../../../src/database/connection';
import {listMapRegions} from '../../../src/database/mapRegions';
import {createMaps} from '../../../src/maps/maps';
import {createScheduler} from '../../../src/runtime/scheduler';
import {SECOND_MS} from '../../../src/timeUnits';
import {createSqlJsDatabase} from '../../fakes/sqlJsDatabase';
import {createVirtualClock} from '../../fakes/virtualClock';

/** Enough for the fake provider to download one tile region, and not for two. */
export const DOWNLOAD_MS = 10 * SECOND_MS;

/** Started maps on a real database. `providerOverrides` replaces functions of the fake provider. */
export const createTestMaps = async providerOverrides => {
  const clock = createVirtualClock();
  const database = createSqlJsDatabase();
  const connection = createConnection(database, clock);
  const mapProvider = {...createFakeMapProvider({clock}), ...providerOverrides};
  const maps = createMaps({connection, mapProvider, scheduler: createScheduler(clock), clock});
  const states = [];
  maps.on('change', state => states.push(state));
  await connection.open();
  await maps.start();

  return {
    maps,
    mapProvider,
    database,
    states,
    advanceTime: clock.advanceTime,
    getState: () => states.at(-1),
    listStoredRegions: () => connection.runTransaction(listMapRegions),
  };
};
