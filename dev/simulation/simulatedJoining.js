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
 * `startMember(callsign)` adds a simulated member without a pack to `members`.
 */
export const createSimulatedJoining = ({members, phones, startMember}) => {
  const pickCallsign = usedCallsigns => {
    const usedKeys = [...usedCallsigns, ...members.map(member => member.callsign)].map(getNameKey);
    const freeCallsign = CALLSIGNS.slice(1).find(name => !usedKeys.includes(getNameKey(name)));
    return freeCallsign ?? `Hiker ${members.length + 1}`;
  };

  /** Reuses a member who has no pack, such as one whose card was rejected. */
  const prepareJoiner = async usedCallsigns => {
    const isAvailable = async member =>
      !usedCallsigns.includes(member.callsign) && !(await member.getPack());
    return (await findAsync(members, isAvailable)) ?? startMember(pickCallsign(usedCallsigns));
  };

  const listCallsigns = async messaging =>
    (await messaging.listPacks()).flatMap(pack => pack.members.map(member => member.callsign));

  const createCardText = async ({messaging, callsign}) =>
    (await messaging.createJoinCard({callsign, needsNewKey: true})).qrText;

  const admitNewMember = async (commanderMessaging, packId) => {
    const joiner = await prepareJoiner(await listCallsigns(commanderMessaging));
    const qrText = await createCardText(joiner);
    const qrTexts = await commanderMessaging.admitMember({packId, qrText});
    await joiner.messaging.scanWelcome(qrTexts);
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
    const joiner = await prepareJoiner(await listCallsigns(messaging));
    const qrText = await createCardText(joiner);
    const {nodeId} = decodeJoinCard(qrText);
    const unsubscribe = messaging.on('rosterChanged', async packId => {
      const qrTexts = await messaging.getWelcomeQrTexts({packId, nodeId});
      if (qrTexts) {
        unsubscribe();
        await joiner.messaging.scanWelcome(qrTexts);
      }
    });
    return [qrText];
  };

  /** Returns the texts of a commander's welcome for the phone's current card. */
  const createWelcomeCodes = async messaging => {
    const {callsign, qrText} = await messaging.getJoinCard();
    const ownPacks = await messaging.listPacks();
    const leadsAnotherPack = async member => {
      const pack = await member.getPack();
      return pack?.ownRole === 'commander' && !ownPacks.some(({id}) => id === pack.id);
    };
    const commander = await findAsync(members, leadsAnotherPack);
    if (commander) {
      return commander.messaging.admitMember({packId: (await commander.getPack()).id, qrText});
    }

    const creator = await prepareJoiner([callsign]);
    const name = PACK_NAMES[ownPacks.length % PACK_NAMES.length];
    const packId = await creator.messaging.createPack({name, callsign: creator.callsign});
    return creator.messaging.admitMember({packId, qrText});
  };

  return {addMember, createJoinerCodes, createWelcomeCodes};
};
