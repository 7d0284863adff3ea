import {exchangeJoinCodes} from '../../test/fakes/coreServices';
import {MAX_PHONE_COUNT} from '../simulation/radios';
import {pairDevice, startSimulatedMember} from '../simulation/simulatedMember';

/** The owners of the phones in the scenarios that have a shared pack. */
export const PHONE_CALLSIGNS = ['Lena', 'Noor', 'Piet'];

/** `timeOfDay` is a local time such as '09:41'. */
export const getLocalTime = (timeOfDay, {daysAgo = 0} = {}) => {
  const date = new Date();
  date.setDate(date.getDate() - daysAgo);
  return date.setHours(...timeOfDay.split(':').map(Number), 0, 0);
};

export const advanceToTime = (clock, time) => clock.advanceTime(time - clock.getTime());

/** Adds a device whose user has accepted the safety notice and paired a radio. */
export const addPairedDevice = async (simulation, callsign, radioState) => {
  const device = await simulation.addDevice({callsign, radioState});
  await device.settingsStorage.setItem('hasAcceptedSafetyNotice', 'true');
  await pairDevice(simulation, device);
  return device;
};

export const addPairedPhones = async simulation => {
  while (simulation.devices.length < MAX_PHONE_COUNT) {
    await addPairedDevice(simulation);
  }
};

/** Starts a member on each phone and one for each of `otherCallsigns`. Returns them by callsign. */
export const startMembers = async (simulation, otherCallsigns) => {
  const members = {};
  for (const callsign of [...PHONE_CALLSIGNS, ...otherCallsigns]) {
    const device = await addPairedDevice(simulation, callsign);
    members[callsign] = await startSimulatedMember(simulation, device);
  }
  return members;
};

export const joinPack = async ({messaging, callsign}, commander) => {
  const {packId} = await commander.getThread();
  await exchangeJoinCodes({commander: commander.messaging, joiner: messaging, packId, callsign});
};

/** Marks the pack chat as read or, with `callsign`, the direct thread with that member. */
export const markThreadRead = async (member, callsign) =>
  member.messaging.markThreadRead(await member.getThread(callsign));
