import {HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {HUT_POSITION} from '../../support/testContents';
import {injectMessage} from '../../support/testFrames';
import {createTestPack} from '../../support/testWorld';

/** Ana has removed Cleo, whose phone has heard of it. */
const removeCleo = async () => {
  const pack = await createTestPack({memberCount: 3});
  await pack.ana.changeMember('markLeft', pack.cleo);
  await pack.advanceTime(MINUTE_MS);
  return pack;
};

const startSharing = async phone => {
  await phone.setFix(HUT_POSITION);
  await phone.messaging.setLiveSharing({packId: phone.packId, durationMs: HOUR_MS});
};

describe('a removed phone', () => {
  test('shows no new message', async () => {
    const {ana, cleo, advanceTime} = await removeCleo();

    await ana.sendText('After the removal');
    await advanceTime(10 * MINUTE_MS);

    expect(await cleo.listMessages()).toEqual([]);
  });

  test('shows no new position', async () => {
    const {ana, ben, cleo, advanceTime} = await removeCleo();
    const hasFixOfAna = async phone => (await phone.getPack()).members[0].fix !== null;

    await startSharing(ana);
    await advanceTime(5 * MINUTE_MS);

    expect([await hasFixOfAna(ben), await hasFixOfAna(cleo)]).toEqual([true, false]);
  });

  test('shows no new member', async () => {
    const {ana, cleo, advanceTime, fillPack} = await removeCleo();

    await fillPack(ana, 3);
    await advanceTime(MINUTE_MS);

    expect((await cleo.getPack()).members).toHaveLength(3);
  });

  test('refuses a text', async () => {
    const {cleo} = await removeCleo();

    await expect(cleo.sendText('Hello')).rejects.toMatchObject({code: 'REMOVED_FROM_PACK'});
  });

  test('sends no frame while the others talk', async () => {
    const {ana, cleo, advanceTime} = await removeCleo();
    const frameCount = cleo.services.radioLink.getWrittenFrames().length;

    await ana.sendText('After the removal');
    await advanceTime(HOUR_MS);

    expect(cleo.services.radioLink.getWrittenFrames()).toHaveLength(frameCount);
  });

  test('stops sharing its position', async () => {
    const {ana, cleo, advanceTime} = await createTestPack({memberCount: 3});
    await startSharing(cleo);

    await ana.changeMember('markLeft', cleo);
    await advanceTime(MINUTE_MS);

    expect((await cleo.getPack()).liveSharingUntil).toBeNull();
  });

  test('gets no chat before it has heard of its removal', async () => {
    const {ana, cleo, advanceTime} = await createTestPack({memberCount: 3});
    cleo.radio.setInRange(false);
    await ana.changeMember('markLeft', cleo);
    await ana.sendText('After the removal');
    await advanceTime(5 * MINUTE_MS);

    cleo.radio.setInRange(true);
    await advanceTime(30 * MINUTE_MS);

    expect([(await cleo.getPack()).ownStatus, await cleo.listTexts()]).toEqual(['left', []]);
  });

  test('receives an SOS', async () => {
    const {ben, cleo, advanceTime} = await removeCleo();

    await ben.startSos();
    await advanceTime(MINUTE_MS);

    expect(await cleo.getSos()).toMatchObject({state: 'active', senderNodeId: ben.nodeId});
  });

  test('gets its own SOS confirmed', async () => {
    const {ben, cleo, advanceTime} = await removeCleo();
    await cleo.startSos();
    await advanceTime(MINUTE_MS);

    await ben.confirmSos();
    await advanceTime(MINUTE_MS);

    expect(await cleo.getSos()).toMatchObject({state: 'confirmed'});
  });

  test('gets its SOS through although its id is taken', async () => {
    const {ben, cleo, advanceTime} = await removeCleo();
    const content = {type: 'text', text: 'Forged'};
    await injectMessage(ben, {senderNodeId: cleo.nodeId, msgId: 1, content});
    cleo.radio.setInRange(false);
    await advanceTime(10 * MINUTE_MS);

    cleo.radio.setInRange(true);
    await cleo.startSos();
    await advanceTime(MINUTE_MS);

    expect(await ben.getSos()).toMatchObject({isAlarming: true});
  });

  test('leaves without a departure', async () => {
    const {cleo} = await removeCleo();

    await cleo.messaging.leavePack({packId: cleo.packId});

    expect((await cleo.messaging.getOutbox()).departures).toEqual([]);
  });
});
