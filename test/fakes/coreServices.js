import {createFakeBattery} from './deviceServices';
import {createFakeLocation} from './fakeLocation';
import {createFakeLogger} from './fakeLogger';
import {createFakePermissions} from './fakePermissions';
import {
  createFakeSpaceReserve,
  createMemorySecureStorage,
  createMemorySettingsStorage,
} from './memoryStorage';
import {createFakeRadioLink} from './mesh/fakeRadioLink';
import {createSqlJsDatabase} from './sqlJsDatabase';
import {createOffsetClock} from './virtualClock';

/** The services that `createCore` needs, for one phone on `mesh`. */
export const createCoreServices = ({
  mesh,
  clock: sharedClock,
  random,
  nearbyRadioIds,
  databaseBytes,
}) => {
  const clock = createOffsetClock(sharedClock);
  return {
    clock,
    random,
    logger: createFakeLogger(clock),
    database: createSqlJsDatabase(databaseBytes),
    secureStorage: createMemorySecureStorage(),
    settingsStorage: createMemorySettingsStorage(),
    spaceReserve: createFakeSpaceReserve(),
    radioLink: createFakeRadioLink({mesh, clock: sharedClock, nearbyRadioIds}),
    battery: createFakeBattery(),
    location: createFakeLocation({clock}),
    permissions: createFakePermissions(),
  };
};

/** Pairs a started core with a radio that is already set up. */
export const pairRadio = async (core, radio) => {
  await core.radio.connectCandidate(radio.getState());
  await core.radio.adoptCandidate();
};

/** Runs the exchange of QR codes between two `messaging` instances. */
export const exchangeJoinCodes = async ({commander, joiner, packId, callsign}) => {
  const {qrText} = await joiner.createJoinCard({callsign});
  await joiner.scanWelcome(await commander.admitMember({packId, qrText}));
};
