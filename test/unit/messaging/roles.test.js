import {createMsgId, Stream} from '../../../src/protocol/messageId';
import {MessageKind} from '../../../src/protocol/messageKinds';
import {signOperation} from '../../../src/protocol/roleOperation';
import {MINUTE_MS} from '../../../src/timeUnits';
import {injectMessage} from '../../support/testFrames';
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

test('a commander cannot step down in favor of someone who has never been heard', async () => {
  const {ana, fillPack} = await createTestPack({memberCount: 1});
  await fillPack(ana, 2);
  await ana.changeMember('promote', (await ana.getPack()).members.at(-1));

  await expect(ana.changeMember('demote', ana)).rejects.toMatchObject({code: 'LAST_COMMANDER'});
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
  const simulation = await createTestPack({memberCount: 2});
  const [ana, ben] = simulation.phones;
  const cleo = await simulation.addPhone();
  ana.radio.setPower(false);
  await ana.sendText('For Ridge');
  await simulation.formPack([cleo, ana], 'Valley');

  ana.radio.setPower(true);
  await simulation.advanceTime(MINUTE_MS);

  expect([await ben.listTexts(), await cleo.listTexts()]).toEqual([['For Ridge'], []]);
});
