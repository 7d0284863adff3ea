import {MessageKind} from '../../../src/protocol/messageKinds';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {HUT_POSITION, SADDLE_POSITION} from '../../support/testContents';
import {listSentFrames} from '../../support/testFrames';
import {createTestPack} from '../../support/testWorld';

/** Ana's SOS is confirmed by Ben while Cleo's radio is off. */
const createConfirmedSos = async () => {
  const simulation = await createTestPack({memberCount: 3});
  const [ana, ben, cleo] = simulation.phones;
  cleo.radio.setPower(false);
  await ana.startSos();
  await simulation.advanceTime(5 * SECOND_MS);
  await ben.confirmSos();
  await simulation.advanceTime(MINUTE_MS);
  return {simulation, ana, ben, cleo};
};

test('two attempts are one SOS at the second position, even if the first is replayed', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ana.setFix(HUT_POSITION);
  await ana.startSos();
  await advanceTime(10 * SECOND_MS);
  await ana.setFix(SADDLE_POSITION);
  await advanceTime(25 * SECOND_MS);

  const [firstAttempt] = await listSentFrames(ana, MessageKind.SOS);
  ben.services.radioLink.injectFrame(firstAttempt.bytes);

  expect(await ben.messaging.listSosEvents()).toMatchObject([
    {attemptCount: 2, fix: SADDLE_POSITION},
  ]);
});

test('sends no sosAck before a person confirms', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});

  await ana.startSos();
  await advanceTime(5 * MINUTE_MS);

  expect(await listSentFrames(ben, MessageKind.SOS_ACK)).toEqual([]);
});

test('a silenced SOS stays silent on later attempts', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ana.startSos();
  await advanceTime(5 * SECOND_MS);

  await ben.messaging.silenceSos((await ben.getSos()).localId);
  await advanceTime(MINUTE_MS);

  expect(await ben.getSos()).toMatchObject({isAlarming: false, attemptCount: 3});
});

test('confirming one of two simultaneous SOS leaves the other active', async () => {
  const {ana, ben, cleo, advanceTime} = await createTestPack({memberCount: 3});
  await Promise.all([ana.startSos(), ben.startSos()]);
  await advanceTime(2 * MINUTE_MS);

  await cleo.confirmSos();

  expect(await cleo.messaging.listSosEvents()).toMatchObject([
    {state: 'confirmed'},
    {state: 'active', isAlarming: true},
  ]);
});

test('a confirmation counts as delivered only once the sender’s phone has it', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 3});
  await ana.startSos();
  await advanceTime(10 * SECOND_MS);
  ana.radio.setInRange(false);
  await ben.confirmSos();
  await advanceTime(MINUTE_MS);
  expect((await ben.getSos()).ownConfirmationStatus).toBe('sent');

  ana.radio.setInRange(true);
  await advanceTime(MINUTE_MS);

  expect((await ben.getSos()).ownConfirmationStatus).toBe('delivered');
});

test('another answer does not replace a confirmation', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ana.startSos();
  await advanceTime(5 * SECOND_MS);
  await ben.confirmSos();
  const {localId} = await ben.getSos();

  await ben.messaging.answerMessage({localId, answer: 'gotIt'});

  expect((await ben.getMessage(localId)).answers).toMatchObject([{answer: 'confirmed'}]);
});

test('reaches a member who returns after it was confirmed', async () => {
  const {simulation, cleo} = await createConfirmedSos();

  cleo.radio.setPower(true);
  await simulation.advanceTime(MINUTE_MS);

  expect(await cleo.getSos()).toMatchObject({isAlarming: true, state: 'confirmed'});
});

test('reaches a member who joins after the repeats have stopped', async () => {
  const {simulation, ana} = await createConfirmedSos();
  const dario = await simulation.addPhone();

  await simulation.joinPack(dario, ana);
  await simulation.advanceTime(MINUTE_MS);

  expect(await dario.getSos()).toMatchObject({isAlarming: true, senderNodeId: ana.nodeId});
});

test('never alarms a member who returns after it was ended', async () => {
  const {simulation, ana, cleo} = await createConfirmedSos();
  await ana.endSos();
  await simulation.advanceTime(MINUTE_MS);
  const openEvents = [];
  cleo.messaging.on('sosChanged', async () =>
    openEvents.push(...(await cleo.messaging.listSosEvents())),
  );

  ana.radio.setPower(false);
  cleo.radio.setPower(true);
  await simulation.advanceTime(2 * MINUTE_MS);

  expect((await cleo.listMessages())[0].content.sos.state).toBe('cancelled');
  expect(openEvents).toEqual([]);
});

test('stays open after Confirm although its sender’s clock is days slow', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  ana.services.clock.shiftTime(-3 * DAY_MS);
  await ana.startSos();
  await advanceTime(5 * SECOND_MS);

  await ben.confirmSos();

  expect(await ben.getSos()).toMatchObject({state: 'confirmed'});
});

test('shows its own position, not an earlier one with a later timestamp', async () => {
  const {ana, ben, advanceTime, clock} = await createTestPack({memberCount: 2});
  await ana.sendContent({
    type: 'position',
    fix: {...HUT_POSITION, accuracyM: 5, fixedAt: clock.getTime()},
  });
  await advanceTime(MINUTE_MS);

  ana.services.clock.shiftTime(-HOUR_MS);
  await ana.setFix(SADDLE_POSITION);
  await ana.startSos();
  await advanceTime(5 * SECOND_MS);

  expect((await ben.getSos()).fix).toMatchObject(SADDLE_POSITION);
});

test('ends when its sender leaves before the all-clear could be sent', async () => {
  const {simulation, ana, ben} = await createConfirmedSos();
  ana.radio.setPower(false);
  await ana.endSos();
  await ana.messaging.leavePack({packId: ana.packId, successorNodeId: ben.nodeId});

  ana.radio.setPower(true);
  await simulation.advanceTime(MINUTE_MS);

  expect(await ben.messaging.listSosEvents()).toEqual([]);
});
