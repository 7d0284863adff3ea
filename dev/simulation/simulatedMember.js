import {version as appVersion} from '../../package.json';
import {convertTextToCode} from '../../src/codecs/morse';
import {SAMPLE_PHOTO_DATA, SAMPLE_VOICE_DATA} from '../../src/demo/sampleMedia';
import {PACK_THREAD_ID} from '../../src/protocol/threads';
import {createCore} from '../../src/runtime/core';
import {reportMemberStatus} from '../../src/runtime/statusReports';
import {pairRadio} from '../../test/fakes/coreServices';
import {createDeviceServices} from './deviceServices';

/** Stores the device's own radio as its paired radio. It leaves the database untouched. */
export const pairDevice = async (simulation, device) => {
  const core = createCore(createDeviceServices(simulation, device));
  await pairRadio(core, simulation.mesh.getRadio(device.radioId));
  await core.radio.stop();
};

/**
 * Runs the app's core on `device`, without a screen. Its actions apply to its newest pack.
 * Each `options` is {to, replyToLocalId}; with the callsign `to`, the message is direct.
 */
export const startSimulatedMember = async (simulation, device) => {
  const services = createDeviceServices(simulation, device);
  const core = createCore(services);
  const {messaging} = core;
  await core.start();

  const reportStatus = async () => {
    const {alertProblems, permissions} = device.getControls();
    const conditions = {
      alertsOff: alertProblems.length > 0,
      locationOff: ['denied', 'blocked'].includes(permissions.location),
      locationApproximate: permissions.location === 'approximate',
    };
    const packs = await messaging.listPacks();
    await reportMemberStatus({core, battery: services.battery, appVersion, packs, conditions});
  };

  // One fix per minute of telemetry is enough for live sharing.
  core.radio.on('telemetry', () =>
    Promise.all([reportStatus(), core.locationTracker.loadLastKnownFix()]).catch(
      services.logger.logError,
    ),
  );

  const getPack = async () => (await messaging.listPacks()).at(-1) ?? null;

  const getThread = async callsign => {
    const pack = await getPack();
    const peer = pack.members.findLast(member => member.callsign === callsign);
    return {packId: pack.id, threadId: callsign ? peer.nodeId : PACK_THREAD_ID};
  };

  const sendContent = async (content, {to, replyToLocalId} = {}) =>
    messaging.sendMessage({...(await getThread(to)), content, replyToLocalId});

  const sendText = (text, options) => sendContent({type: 'text', text}, options);

  /** Quotes the newest message of the pack chat. */
  const sendReply = async text => {
    const {messages} = await messaging.listMessages({...(await getThread()), limit: 1});
    return sendText(text, {replyToLocalId: messages[0].localId});
  };

  /** Answers the newest message of the pack chat whose content has `type`. */
  const answerNewest = async (type, answer) => {
    const {messages} = await messaging.listMessages(await getThread());
    const message = messages.findLast(({content, isOwn}) => content.type === type && !isOwn);
    return message && messaging.answerMessage({localId: message.localId, answer});
  };

  const sharePosition = async options =>
    sendContent({type: 'position', fix: await services.location.getLastKnownFix()}, options);

  const startSos = async () => {
    await core.locationTracker.loadLastKnownFix();
    return messaging.startSos(await getThread());
  };

  const confirmSos = async () => {
    for (const sos of (await messaging.listSosEvents()).filter(({isOwn}) => !isOwn)) {
      await messaging.confirmSos(sos.localId);
    }
  };

  /** `type` is 'promote', 'demote' or 'markLeft'. */
  const changeMember = async (type, callsign) => {
    const {packId, threadId: nodeId} = await getThread(callsign);
    await messaging.changeMember({packId, type, nodeId});
  };

  return {
    callsign: device.callsign,
    device,
    radio: simulation.mesh.getRadio(device.radioId),
    services,
    core,
    messaging,
    getPack,
    getThread,
    sendContent,
    sendText,
    sendReply,
    sendPhoto: options => sendContent({type: 'photo', data: SAMPLE_PHOTO_DATA}, options),
    sendVoice: options => sendContent({type: 'voice', data: SAMPLE_VOICE_DATA}, options),
    sendSticker: (sticker, options) => sendContent({type: 'sticker', sticker}, options),
    sendMorse: (text, options) =>
      sendContent({type: 'morse', code: convertTextToCode(text, 'en').code}, options),
    sharePosition,
    answerNewest,
    setSharingChoice: async sharingChoice =>
      messaging.setSharingChoice({...(await getThread()), sharingChoice}),
    startTrip: async durationMs => messaging.startTrip({...(await getThread()), durationMs}),
    startSos,
    endSos: () => messaging.endSos(),
    confirmSos,
    changeMember,
    leavePack: async () => messaging.leavePack(await getThread()),
  };
};
