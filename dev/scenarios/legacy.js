import {createLegacyPack} from '../../test/fakes/legacyPack';
import {createDeviceServices} from '../simulation/deviceServices';
import {startSimulatedMember} from '../simulation/simulatedMember';
import {addPairedDevice, PHONE_CALLSIGNS} from './scenarioSteps';

/** No phone is started here, so each database is still schema 1 when its app opens it. */
export const buildLegacyPack = async simulation => {
  const members = [];
  for (const callsign of [...PHONE_CALLSIGNS, 'Mara']) {
    const device = await addPairedDevice(simulation, callsign, {history: 'firstRelease'});
    members.push({callsign, services: createDeviceServices(simulation, device)});
  }
  await createLegacyPack({name: 'Dolomites', members});

  // The text waits in Mara's outbox and goes out when the preview starts.
  const mara = await startSimulatedMember(simulation, simulation.devices.at(-1));
  await mara.core.radio.stop();
  await mara.sendText('Just updated the app. Does our old pack still work?');
};
