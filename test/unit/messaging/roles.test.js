import {createMsgId, Stream} from '../../../src/protocol/messageId';
import {MessageKind} from '../../../src/protocol/messageKinds';
import {signOperation} from '../../../src/protocol/roleOperation';
import {MINUTE_MS} from '../../../src/timeUnits';
import {injectMessage, listSentFrames} from '../../support/testFrames';
import {dumpTables} from '../../support/testStorage';
import {createLegacyTestPack, createTestPack} from '../../support/testWorld';

const listRoles = async phone => (await phone.getPack()).members.map(member => member.role);

/** Returns the fields of a role message that promotes `target`, signed with `signer`'s real key. */
const signPromotion = async (signer, target, {sequence, packId = signer.packId}) => {
  const secret = await signer.services.secureStorage.getSecret(
    `pack.${signer.packId}.${signer.nodeId}`,
  );
  const header = {senderNodeId: signer.nodeId, msgId: createMsgId(Stream.ROLE, sequence)};
  const operation = {type: 'promote', counter: 9, targetNodeId: target.nodeId};
  const body = signOperation(operation, secret.slice(32, 64), {...header, packId});
  return {...header, kind: MessageKind.ROLE, body};
};

describe('a received role operation', () => {
  test('is applied if a commander signed it', async () => {
    const {ana, ben} = await createTestPack({memberCount: 2});

    await injectMessage(ben, await signPromotion(ana, ben, {sequence: 2}));

    expect(await listRoles(ben)).toEqual(['commander', 'commander']);
  });

  test('is ignored if a plain member signed it', async () => {
    const {ana, ben} = await createTestPack({memberCount: 2});

    await injectMessage(ana, await signPromotion(ben, ben, {sequence: 1}));

    expect(await listRoles(ana)).toEqual(['commander', 'member']);
  });

  test('is ignored if it was altered, and does not block the genuine one', async () => {
    const {ana, ben} = await createTestPack({memberCount: 2});
    const promotion = await signPromotion(ana, ben, {sequence: 2});

    await injectMessage(ben, {...promotion, body: promotion.body.with(1, 8)});
    expect(await listRoles(ben)).toEqual(['commander', 'member']);
    await injectMessage(ben, promotion);

    expect(await listRoles(ben)).toEqual(['commander', 'commander']);
  });

  test('is ignored if it was signed for another pack', async () => {
    const {ana, ben} = await createTestPack({memberCount: 2});

    await injectMessage(
      ben,
      await signPromotion(ana, ben, {sequence: 2, packId: '0011223344556677'}),
    );

    expect(await listRoles(ben)).toEqual(['commander', 'member']);
  });
});

test('the last commander cannot demote themselves', async () => {
  const {ana} = await createTestPack({memberCount: 2});

  await expect(ana.changeMember('demote', ana)).rejects.toMatchObject({code: 'LAST_COMMANDER'});
});

describe('leaving', () => {
  test('requires the last commander to choose a successor', async () => {
    const {ana} = await createTestPack({memberCount: 2});

    await expect(ana.messaging.leavePack({packId: ana.packId})).rejects.toMatchObject({
      code: 'SUCCESSOR_NEEDED',
    });
  });

  test('requires ending the own SOS', async () => {
    const {ben} = await createTestPack({memberCount: 2});
    await ben.startSos();

    await expect(ben.messaging.leavePack({packId: ben.packId})).rejects.toMatchObject({
      code: 'SOS_STILL_ACTIVE',
    });
  });

  test('counts the messages that are unconfirmed or unsent', async () => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
    ana.radio.setPower(false);
    await ben.sendText('Unconfirmed');
    await advanceTime(MINUTE_MS);
    ben.radio.setPower(false);
    await ben.sendText('Unsent');

    expect(await ben.messaging.getLeaveStatus(ben.packId)).toMatchObject({unconfirmedCount: 2});
  });

  test('makes the successor commander on the other phones', async () => {
    const {ana, ben, cleo, advanceTime} = await createTestPack({memberCount: 3});

    await ana.messaging.leavePack({packId: ana.packId, successorNodeId: cleo.nodeId});
    await advanceTime(MINUTE_MS);

    expect((await ben.getPack()).members).toMatchObject([
      {status: 'left'},
      {role: 'member'},
      {role: 'commander'},
    ]);
  });

  test('removes the pack, its messages and its keys at once', async () => {
    const {ben, advanceTime} = await createTestPack({memberCount: 2});

    await ben.messaging.leavePack({packId: ben.packId});
    await advanceTime(0);

    expect(dumpTables(ben)).toMatchObject({packs: [], members: [], messages: [], acks: []});
    expect(await ben.services.secureStorage.listSecretNames()).toEqual([]);
  });

  test('with the radio off sends the departure three times after a restart', async () => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
    const frameCount = (await listSentFrames(ben)).length;
    ben.radio.setPower(false);
    await ben.messaging.leavePack({packId: ben.packId});
    await ben.restart();

    ben.radio.setPower(true);
    await advanceTime(30 * MINUTE_MS);

    expect(ben.services.radioLink.getWrittenFrames()).toHaveLength(frameCount + 3);
    expect((await ana.getPack()).memberCount).toBe(1);
  });

  test('and rejoining gives a new identity under the same callsign', async () => {
    const world = await createTestPack({memberCount: 2});
    const [ana, ben] = world.phones;
    const oldNodeId = ben.nodeId;
    await ben.messaging.leavePack({packId: ben.packId});
    await world.advanceTime(MINUTE_MS);

    await world.joinPack(ben, ana);

    expect((await ana.getPack()).members.slice(1)).toMatchObject([
      {nodeId: oldNodeId, callsign: 'Ben', status: 'left'},
      {nodeId: ben.nodeId, callsign: 'Ben', status: 'active'},
    ]);
  });
});

describe('a pack migrated from schema 1', () => {
  test('is legacy and has no roles', async () => {
    const {ana} = await createLegacyTestPack({memberCount: 2});

    expect(await ana.getPack()).toMatchObject({
      isLegacy: true,
      members: [{role: 'none'}, {role: 'none'}],
    });
  });

  test('still delivers and confirms texts', async () => {
    const {ana, advanceTime} = await createLegacyTestPack({memberCount: 2});

    const localId = await ana.sendText('Still works');
    await advanceTime(MINUTE_MS);

    expect(await ana.getMeter(localId)).toEqual({ackCount: 1, recipientCount: 1});
  });

  test('ignores a promotion', async () => {
    const {ana, ben} = await createLegacyTestPack({memberCount: 2});

    await injectMessage(ben, await signPromotion(ana, ben, {sequence: 1}));

    expect(await listRoles(ben)).toEqual(['none', 'none']);
  });

  test('lets a member leave', async () => {
    const {ana, ben, advanceTime} = await createLegacyTestPack({memberCount: 2});

    await ben.messaging.leavePack({packId: ben.packId});
    await advanceTime(MINUTE_MS);

    expect((await ana.getPack()).members).toMatchObject([
      {status: 'active', role: 'none'},
      {status: 'left'},
    ]);
  });
});

test('a queued text goes to the pack that it was written in', async () => {
  const world = await createTestPack({memberCount: 2});
  const [ana, ben] = world.phones;
  const cleo = await world.addPhone();
  ana.radio.setPower(false);
  await ana.sendText('For Ridge');
  await world.formPack([cleo, ana], 'Valley');

  ana.radio.setPower(true);
  await world.advanceTime(MINUTE_MS);

  expect([await ben.listTexts(), await cleo.listTexts()]).toEqual([['For Ridge'], []]);
});

test('a promotion that reached nobody is sent with the departure of its signer', async () => {
  const {ana, ben, cleo, advanceTime} = await createTestPack({memberCount: 3});
  ana.radio.setInRange(false);
  await ana.changeMember('promote', cleo);
  await advanceTime(MINUTE_MS);

  ana.radio.setInRange(true);
  await ana.messaging.leavePack({packId: ana.packId});
  await advanceTime(5 * MINUTE_MS);

  expect((await listRoles(ben)).slice(1)).toEqual(['member', 'commander']);
});
