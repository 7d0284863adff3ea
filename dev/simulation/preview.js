import {createNanoEvents} from 'nanoevents';

import {encodeJoinCard} from '../../src/protocol/joinCard';
import {generateIdentity} from '../../src/protocol/keys';
import {JOIN_CARD_LIFETIME_MS} from '../../src/protocol/limits';
import {createAutomaticReplies} from './automaticReplies';
import {createSimulatedJoining} from './simulatedJoining';
import {pairDevice, startSimulatedMember} from './simulatedMember';
import {createSimulatedPhone} from './simulatedPhone';
import {createSimulation} from './simulation';

const MAX_RADIO_LOG_LENGTH = 1000;

/**
 * Runs a snapshot in real time. The first `phoneCount` devices get a screen, and every other
 * device that has a callsign becomes a simulated member. The panel and the tests use the result.
 */
export const startPreview = async ({snapshot, phoneCount}) => {
  const simulation = await createSimulation(snapshot);
  const {clock, random, mesh, devices} = simulation;
  const events = createNanoEvents();
  const reportChange = () => events.emit('change');
  const members = [];
  const radioLog = [];

  const phones = devices
    .slice(0, phoneCount)
    .map((device, index) => createSimulatedPhone({index, device, mesh}));

  const isPhoneSender = ({packId, senderNodeId}) =>
    phones.some(({runtime}) => runtime?.store.getState().packs[packId]?.ownNodeId === senderNodeId);
  const automaticReplies = createAutomaticReplies({clock, random, isPhoneSender});

  const runMember = async device => {
    const member = await startSimulatedMember(simulation, device);
    automaticReplies.addMember(member);
    members.push(member);
    device.onControlsChange(reportChange);
    reportChange();
    return member;
  };

  const startMember = async callsign => {
    const device = await simulation.addDevice({callsign});
    await pairDevice(simulation, device);
    return runMember(device);
  };
  const joining = createSimulatedJoining({
    members,
    phones,
    startMember,
    onJoin: automaticReplies.introduceMember,
  });

  const createCardText = (callsign, lifetimeMs = JOIN_CARD_LIFETIME_MS) =>
    encodeJoinCard({...generateIdentity(), callsign, expiresAt: clock.getTime() + lifetimeMs});

  mesh.on('transmission', transmission => {
    radioLog.unshift(transmission);
    radioLog.splice(MAX_RADIO_LOG_LENGTH);
  });
  mesh.on('change', reportChange);
  phones.forEach(phone => phone.on('change', reportChange));

  for (const device of devices.slice(phoneCount).filter(({callsign}) => callsign)) {
    await runMember(device);
  }
  clock.followRealTime();

  return {
    ...simulation,
    phones,
    members,
    /** Newest first. */
    radioLog,
    automaticReplies,
    joining,
    getMember: callsign => members.find(member => member.callsign === callsign),
    addMember: (phone = phones[0]) => joining.addMember(phone.getPack().id),
    startMember,
    /** Returns the QR text of a join card that belongs to no device. */
    createCardText,
    reportChange,
    onChange: listener => events.on('change', listener),
  };
};
