import {bytesToHex} from '@noble/hashes/utils.js';

import {MINUTE_MS} from '../../../src/timeUnits';
import {createTestPack} from '../../support/testWorld';

const createJoiner = async (callsign = 'Noor') => {
  const simulation = await createTestPack({memberCount: 2});
  const [ana, ben] = simulation.phones;
  const joiner = await simulation.addPhone();
  const {qrText} = await joiner.messaging.createJoinCard({callsign});
  const admitCard = (text = qrText) =>
    ana.messaging.admitMember({packId: ana.packId, qrText: text});
  return {simulation, ana, ben, joiner, qrText, admitCard};
};

const getRoster = async phone =>
  (await phone.getPack()).members.map(({nodeId, callsign, role, status}) => ({
    nodeId,
    callsign,
    role,
    status,
  }));

test('a joiner gets the same roster as everyone else', async () => {
  const {simulation, ana, ben, joiner} = await createJoiner();
  await ana.changeMember('promote', ben);
  await simulation.advanceTime(MINUTE_MS);
  await ben.changeMember('demote', ana);

  await simulation.joinPack(joiner, ben);
  await simulation.advanceTime(MINUTE_MS);

  expect(await getRoster(joiner)).toEqual(await getRoster(ana));
  expect(await getRoster(joiner)).toMatchObject([
    {role: 'member'},
    {role: 'commander'},
    {role: 'member'},
  ]);
});

test('no secret key is in the database file', async () => {
  const {simulation, ana, joiner} = await createJoiner();
  await simulation.joinPack(joiner, ana);
  const {secureStorage, database} = joiner.services;
  await simulation.advanceTime(MINUTE_MS);

  const secret = await secureStorage.getSecret(`pack.${joiner.packId}.${joiner.nodeId}`);
  const fileHex = bytesToHex(database.exportFile());

  expect(fileHex.includes(bytesToHex(secret.slice(0, 32)))).toBe(false);
  expect(fileHex.includes(bytesToHex(secret.slice(32, 64)))).toBe(false);
});

test.each([
  ['a foreign code', () => 'https://example.com', 'CODE_FOREIGN'],
  ['a truncated card', qrText => qrText.slice(0, -8), 'CODE_DAMAGED'],
  ['a card of a later version', qrText => qrText.replace(':2:', ':3:'), 'CODE_NEEDS_UPDATE'],
])('refuses %s', async (_, alterText, code) => {
  const {qrText, admitCard} = await createJoiner();

  await expect(admitCard(alterText(qrText))).rejects.toMatchObject({code});
});

test('refuses a card after 10 minutes', async () => {
  const {simulation, admitCard} = await createJoiner();

  await simulation.advanceTime(10 * MINUTE_MS);

  await expect(admitCard()).rejects.toMatchObject({code: 'CARD_EXPIRED'});
});

test('refuses a callsign that differs from a member’s only in spaces and letter case', async () => {
  const {admitCard} = await createJoiner('  bEN ');

  await expect(admitCard()).rejects.toMatchObject({code: 'CALLSIGN_TAKEN'});
});

test('a plain member cannot admit', async () => {
  const {ben, qrText} = await createJoiner();

  await expect(ben.messaging.admitMember({packId: ben.packId, qrText})).rejects.toMatchObject({
    code: 'NOT_COMMANDER',
  });
});

test('scanning the same card again gives the same welcome', async () => {
  const {admitCard} = await createJoiner();

  const firstWelcome = await admitCard();

  expect(await admitCard()).toEqual(firstWelcome);
});

test('a welcome opens after a restart and a new card', async () => {
  const {simulation, ana, joiner, admitCard} = await createJoiner();
  const welcome = await admitCard();
  await simulation.advanceTime(20 * MINUTE_MS);

  await joiner.restart();
  await joiner.messaging.createJoinCard({callsign: 'Other'});

  expect(await joiner.messaging.scanWelcome(welcome)).toMatchObject({packId: ana.packId});
});

test('a welcome does not open on another phone with a card of the same callsign', async () => {
  const {simulation, admitCard} = await createJoiner();
  const stranger = await simulation.addPhone();
  await stranger.messaging.createJoinCard({callsign: 'Noor'});

  await expect(stranger.messaging.scanWelcome(await admitCard())).rejects.toMatchObject({
    code: 'WELCOME_NOT_FOR_THIS_PHONE',
  });
});

test('a welcome does not resume a membership that was left', async () => {
  const {ana, joiner, admitCard} = await createJoiner();
  const welcome = await admitCard();
  await joiner.messaging.scanWelcome(welcome);

  await joiner.messaging.leavePack({packId: ana.packId});

  await expect(joiner.messaging.scanWelcome(welcome)).rejects.toMatchObject({
    code: 'WELCOME_NOT_FOR_THIS_PHONE',
  });
});

test('the parts of a large welcome open in any order, and only when all are scanned', async () => {
  const {simulation, ana, joiner, admitCard} = await createJoiner();
  await simulation.fillPack(ana, 63);
  const [firstPart, ...otherParts] = await admitCard();
  expect(await joiner.messaging.scanWelcome(otherParts)).toMatchObject({
    packId: null,
    partCount: otherParts.length + 1,
  });

  await joiner.messaging.scanWelcome([...otherParts.toReversed(), firstPart]);

  expect(await joiner.messaging.listPacks()).toMatchObject([{name: 'Ridge', memberCount: 64}]);
});

test('a text from a member whose admission is still missing is shown, and the admission follows', async () => {
  const {simulation, ana, ben, joiner} = await createJoiner();
  ana.radio.setPower(false);
  await simulation.joinPack(joiner, ana);
  await joiner.sendText('Hello');
  await simulation.advanceTime(1500);
  expect([await ben.listTexts(), (await ben.getPack()).memberCount]).toEqual([['Hello'], 2]);

  await simulation.advanceTime(2 * MINUTE_MS);

  expect((await ben.getPack()).memberCount).toBe(3);
});

test('a joiner gets no earlier history from a commander who joined late', async () => {
  const {simulation, ana, joiner: lateCommander} = await createJoiner();
  await ana.sendText('Before either joined');
  await simulation.advanceTime(MINUTE_MS);
  await simulation.joinPack(lateCommander, ana);
  await ana.changeMember('promote', lateCommander);
  await simulation.advanceTime(MINUTE_MS);

  const joiner = await simulation.addPhone();
  await simulation.joinPack(joiner, lateCommander);
  await simulation.advanceTime(15 * MINUTE_MS);

  expect(await joiner.listTexts()).toEqual([]);
});

describe('a card that two packs accept', () => {
  test('opens both welcomes', async () => {
    const {ben, joiner, qrText, admitCard} = await createJoiner();
    const packId = await ben.messaging.createPack({name: 'Valley', callsign: 'Ben'});
    const secondWelcome = await ben.messaging.admitMember({packId, qrText});
    await joiner.messaging.scanWelcome(await admitCard());

    await joiner.messaging.scanWelcome(secondWelcome);

    expect(await joiner.messaging.listPacks()).toMatchObject([{name: 'Ridge'}, {name: 'Valley'}]);
  });

  test('is not shown again once it is used', async () => {
    const {joiner, admitCard} = await createJoiner();

    await joiner.messaging.scanWelcome(await admitCard());

    expect(await joiner.messaging.getJoinCard()).toBeNull();
  });
});

test('refuses a callsign that differs from a member’s only in its apostrophe', async () => {
  const {simulation, admitCard} = await createJoiner('O’Neil');
  await admitCard(simulation.createCardText("O'Neil"));

  await expect(admitCard()).rejects.toMatchObject({code: 'CALLSIGN_TAKEN'});
});
