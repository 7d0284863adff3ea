import {decodeJoinCard} from '../../src/protocol/joinCard';
import {getNameKey} from '../../src/protocol/userText';
import {CALLSIGNS} from './callsigns';

const PACK_NAMES = ['Ridge', 'Lakes', 'North face', 'Saddle'];

const findAsync = async (items, isMatch) => {
  const matches = await Promise.all(items.map(isMatch));
  return items.find((item, index) => matches[index]);
};

/**
 * Plays the other side of the QR exchange for a phone, whose `messaging` each function receives.
 * `startMember(callsign)` adds a simulated member without a pack to `members`, and
 * `onJoin(member)` reports the simulated member of each completed exchange.
 */
export const createSimulatedJoining = ({members, phones, startMember, onJoin}) => {
  const pickCallsign = usedCallsigns => {
    const usedKeys = [...usedCallsigns, ...members.map(member => member.callsign)].map(getNameKey);
    const freeCallsign = CALLSIGNS.slice(1).find(name => !usedKeys.includes(getNameKey(name)));
    return freeCallsign ?? `Hiker ${members.length + 1}`;
  };

  /** Reuses a member who has no pack, such as one whose card was rejected. */
  const getFreeMember = async usedCallsigns => {
    const isAvailable = async member =>
      !usedCallsigns.includes(member.callsign) && !(await member.getPack());
    return (await findAsync(members, isAvailable)) ?? startMember(pickCallsign(usedCallsigns));
  };

  const listCallsigns = async messaging =>
    (await messaging.listPacks()).flatMap(pack => pack.members.map(member => member.callsign));

  const createCardText = async ({messaging, callsign}) =>
    (await messaging.createJoinCard({callsign, needsNewKey: true})).qrText;

  const completeJoin = async (joiner, qrTexts) => {
    await joiner.messaging.scanWelcome(qrTexts);
    onJoin(joiner);
  };

  const admitNewMember = async (commanderMessaging, packId) => {
    const joiner = await getFreeMember(await listCallsigns(commanderMessaging));
    const qrText = await createCardText(joiner);
    const qrTexts = await commanderMessaging.admitMember({packId, qrText});
    await completeJoin(joiner, qrTexts);
    return joiner;
  };

  /** Has any commander of the pack, with or without a screen, admit a new simulated member. */
  const addMember = async packId => {
    const cores = [...members, ...phones.map(phone => phone.runtime)].map(({core}) => core);
    const isCommander = async core =>
      (await core.messaging.getPack(packId))?.ownRole === 'commander';
    const commander = await findAsync(cores, isCommander);
    if (!commander) {
      throw new RangeError(`pack ${packId} has no running commander`);
    }
    return admitNewMember(commander.messaging, packId);
  };

  /** Returns the texts of a joiner's card. The joiner opens its welcome once it is admitted. */
  const createJoinerCodes = async messaging => {
    const joiner = await getFreeMember(await listCallsigns(messaging));
    const qrText = await createCardText(joiner);
    const {nodeId} = decodeJoinCard(qrText);
    const unsubscribe = messaging.on('rosterChanged', async packId => {
      const qrTexts = await messaging.getWelcomeQrTexts({packId, nodeId});
      if (qrTexts) {
        unsubscribe();
        await completeJoin(joiner, qrTexts);
      }
    });
    return [qrText];
  };

  const startCommander = async (packName, usedCallsigns) => {
    const commander = await getFreeMember(usedCallsigns);
    await commander.messaging.createPack({name: packName, callsign: commander.callsign});
    return commander;
  };

  /** Returns the texts of a commander's welcome for the phone's current card. */
  const createWelcomeCodes = async messaging => {
    const {callsign, qrText} = await messaging.getJoinCard();
    const ownPacks = await messaging.listPacks();
    const leadsAnotherPack = async member => {
      const pack = await member.getPack();
      return pack?.ownRole === 'commander' && !ownPacks.some(({id}) => id === pack.id);
    };
    const packName = PACK_NAMES[ownPacks.length % PACK_NAMES.length];
    const commander =
      (await findAsync(members, leadsAnotherPack)) ?? (await startCommander(packName, [callsign]));
    const qrTexts = await commander.messaging.admitMember({
      ...(await commander.getThread()),
      qrText,
    });
    onJoin(commander);
    return qrTexts;
  };

  return {addMember, createJoinerCodes, createWelcomeCodes};
};
