import range from 'lodash/range';

import {encodeIdConflict} from '../../../src/protocol/idConflict';
import {MAX_ROLE_OPERATIONS_PER_SIGNER} from '../../../src/protocol/limits';
import {createMsgId, MAX_SEQUENCE, Stream} from '../../../src/protocol/messageId';
import {MessageKind} from '../../../src/protocol/messageKinds';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {PHOTO_CONTENT} from '../../support/testContents';
import {injectFrame, injectMessage, listSentFrames, loseFrames} from '../../support/testFrames';
import {replaceDatabase} from '../../support/testStorage';
import {createTestPack} from '../../support/testWorld';

const FORGED_TEXT = {type: 'text', text: 'Forged'};

const listRoles = async phone => (await phone.getPack()).members.map(member => member.role);

describe('after Ana’s database is restored from a backup', () => {
  const sendTwoTexts = async ({ana}) => {
    await ana.sendText('First');
    await ana.sendText('Second');
  };

  /** What Ana sends at once gets its id before she has heard anyone. */
  const restoreBefore = async runLostSteps => {
    const simulation = await createTestPack({memberCount: 3});
    const backup = simulation.ana.services.database.exportFile();
    await runLostSteps(simulation);
    await simulation.advanceTime(MINUTE_MS);
    await replaceDatabase(simulation.ana, backup);
    return simulation;
  };

  test('she skips the ids that the others hold', async () => {
    const {ana, advanceTime} = await restoreBefore(sendTwoTexts);
    await advanceTime(10 * MINUTE_MS);

    await ana.sendText('Bridge is out');
    await advanceTime(MINUTE_MS);

    const frames = await listSentFrames(ana, MessageKind.TEXT);
    expect(frames.filter(({isRepair}) => !isRepair).map(({msgId}) => msgId)).toEqual([1, 2, 3]);
  });

  test('a text with a reused id arrives and is confirmed', async () => {
    const {ana, ben, advanceTime} = await restoreBefore(sendTwoTexts);

    const localId = await ana.sendText('Bridge is out');
    await advanceTime(MINUTE_MS);

    expect(await ben.listTexts()).toEqual(['First', 'Second', 'Bridge is out']);
    expect(await ana.getMeter(localId)).toEqual({ackCount: 2, recipientCount: 2});
  });

  test('the meter of a text with a reused id never exceeds its holders', async () => {
    const {ana, ben, cleo, advanceTime} = await restoreBefore(sendTwoTexts);
    const localId = await ana.sendText('Bridge is out');

    for (let second = 0; second < 60; second++) {
      await advanceTime(SECOND_MS);
      const texts = [...(await ben.listTexts()), ...(await cleo.listTexts())];
      const holderCount = texts.filter(text => text === 'Bridge is out').length;
      expect((await ana.getMeter(localId))?.ackCount ?? 0).toBeLessThanOrEqual(holderCount);
    }
  });

  test('the meter counts a member who answered a text before its reissue', async () => {
    const {ana, ben, cleo, advanceTime} = await restoreBefore(simulation => {
      simulation.cleo.radio.setInRange(false);
      return sendTwoTexts(simulation);
    });
    ben.radio.setInRange(false);
    cleo.radio.setInRange(true);
    const localId = await ana.sendText('Bridge is out');
    await advanceTime(MINUTE_MS);
    const [message] = await cleo.listMessages();
    await cleo.messaging.answerMessage({localId: message.localId, answer: 'gotIt'});
    await advanceTime(MINUTE_MS);

    ben.radio.setInRange(true);
    await advanceTime(HOUR_MS);

    expect(await ana.getMeter(localId)).toEqual({ackCount: 2, recipientCount: 2});
  });

  test('an SOS with a reused id alarms within a minute', async () => {
    const {ana, ben, advanceTime} = await restoreBefore(sendTwoTexts);

    await ana.sendText('Bridge is out');
    await ana.startSos();
    await advanceTime(MINUTE_MS);

    expect(await ben.getSos()).toMatchObject({senderNodeId: ana.nodeId, isAlarming: true});
  });

  test('a member who got the text under both ids shows it once', async () => {
    const {ana, cleo, advanceTime} = await restoreBefore(async simulation => {
      simulation.cleo.radio.setInRange(false);
      await sendTwoTexts(simulation);
    });
    cleo.radio.setInRange(true);

    await ana.sendText('Bridge is out');
    await advanceTime(5 * MINUTE_MS);

    expect((await cleo.listTexts()).filter(text => text === 'Bridge is out')).toHaveLength(1);
  });

  test('she gets back the admission that she has lost', async () => {
    const {ana, advanceTime} = await restoreBefore(({ana: commander, createCardText}) =>
      commander.messaging.admitMember({packId: commander.packId, qrText: createCardText('Dario')}),
    );

    await advanceTime(20 * MINUTE_MS);

    expect(await ana.getPack()).toMatchObject({memberCount: 4});
  });

  test('a role change with a reused id takes effect beside the lost one', async () => {
    const {ana, ben, cleo, advanceTime} = await restoreBefore(simulation =>
      simulation.ana.changeMember('promote', simulation.ben),
    );

    await ana.changeMember('promote', cleo);
    await advanceTime(20 * MINUTE_MS);

    expect(await listRoles(ana)).toEqual(['commander', 'commander', 'commander']);
    expect(await listRoles(ben)).toEqual(['commander', 'commander', 'commander']);
  });
});

describe.each([
  ['its first copy', {msgId: 1}],
  ['an earlier reissue', {msgId: 2, originalMsgId: 1}],
])('a reissued text that is followed by %s', (_, lateFields) => {
  const receiveCopies = async () => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
    const fields = {senderNodeId: ana.nodeId, content: {type: 'text', text: 'Bridge is out'}};
    await injectMessage(ben, {...fields, msgId: 3, originalMsgId: 1});
    await injectMessage(ben, {...fields, ...lateFields});
    await advanceTime(SECOND_MS);
    return ben;
  };

  test('is shown once', async () => {
    const ben = await receiveCopies();

    expect(await ben.listTexts()).toEqual(['Bridge is out']);
  });

  test('keeps its highest id', async () => {
    const ben = await receiveCopies();

    const sql = 'SELECT msgId FROM messages WHERE kind = ?';
    expect(ben.services.database.execute(sql, [MessageKind.TEXT])).toEqual([{msgId: 3}]);
  });
});

describe('after a forged frame has taken Ana’s next id', () => {
  const forgeDirectFrame = (receiver, author, fields) =>
    injectFrame(receiver, {
      senderNodeId: author.nodeId,
      msgId: 1,
      kind: MessageKind.TEXT,
      isDirect: true,
      data: new Uint8Array(40).fill(7),
      ...fields,
    });

  test('her direct message is not confirmed before it is decrypted', async () => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
    await forgeDirectFrame(ben, ana);
    const localId = await ana.sendText('Private', {to: ben});

    for (let second = 0; second < 60; second++) {
      await advanceTime(SECOND_MS);
      const {ackCount} = await ana.getMeter(localId);
      expect(ackCount).toBeLessThanOrEqual((await ben.listTexts(ana)).length);
    }
  });

  test('her text arrives although no report of the conflict reaches her', async () => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 3});
    await forgeDirectFrame(ben, ana);
    await loseFrames(ana, frame => frame.senderNodeId === ben.nodeId);

    await ana.sendText('Bridge is out');
    await advanceTime(2 * MINUTE_MS);

    expect(await ben.listTexts()).toEqual(['Bridge is out']);
  });

  test('her direct message arrives', async () => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
    await forgeDirectFrame(ben, ana);

    await ana.sendText('Private', {to: ben});
    await advanceTime(MINUTE_MS);

    expect(await ben.listTexts(ana)).toEqual(['Private']);
  });

  test.each([
    ['a whole message', {}],
    ['one fragment', {fragmentCount: 3}],
  ])('her photo arrives if the frame was %s', async (_, fields) => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
    await forgeDirectFrame(ben, ana, fields);

    await ana.sendContent(PHOTO_CONTENT);
    await advanceTime(5 * MINUTE_MS);

    expect(await ben.listMessages()).toMatchObject([{content: PHOTO_CONTENT}]);
  });
});

describe('a forged text with the highest id', () => {
  const createPackWithForgery = async () => {
    const simulation = await createTestPack({memberCount: 2});
    const {ana, ben} = simulation;
    await injectMessage(ben, {senderNodeId: ana.nodeId, msgId: MAX_SEQUENCE, content: FORGED_TEXT});
    await simulation.advanceTime(30 * MINUTE_MS);
    return simulation;
  };

  test('opens no gap', async () => {
    const {ben} = await createPackWithForgery();

    expect(await ben.listMessages()).toMatchObject([{content: FORGED_TEXT}]);
  });

  test('does not use up its victim’s ids', async () => {
    const {ana, advanceTime} = await createPackWithForgery();

    const localId = await ana.sendText('Genuine');
    await advanceTime(MINUTE_MS);

    expect(await ana.getMessage(localId)).toMatchObject({msgId: 1, meter: {ackCount: 1}});
  });

  test('does not pull its victim’s later texts into the history', async () => {
    const {ana, ben, advanceTime} = await createPackWithForgery();

    await ana.sendText('Genuine');
    await advanceTime(MINUTE_MS);

    expect(await ben.listTexts()).toEqual(['Forged', 'Genuine']);
  });
});

test('a claim of the last role id does not stop a commander', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  const msgId = createMsgId(Stream.ROLE, MAX_ROLE_OPERATIONS_PER_SIGNER);
  await injectFrame(ana, {
    senderNodeId: 7,
    msgId: createMsgId(Stream.TRANSIENT, 1),
    kind: MessageKind.ID_CONFLICT,
    data: encodeIdConflict({senderNodeId: ana.nodeId, msgId, headMsgId: msgId, digest: 0}),
  });

  await ana.changeMember('promote', ben);
  await advanceTime(MINUTE_MS);

  expect(await listRoles(ben)).toEqual(['commander', 'commander']);
});

test('replaying a conflicting frame draws a bounded number of reports', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ana.sendText('Genuine');
  await advanceTime(MINUTE_MS);

  for (let replayCount = 0; replayCount < 30; replayCount++) {
    await injectMessage(ben, {senderNodeId: ana.nodeId, msgId: 1, content: FORGED_TEXT});
    await advanceTime(10 * SECOND_MS);
  }

  expect(await listSentFrames(ben, MessageKind.ID_CONFLICT)).toHaveLength(12);
});

test('twenty messages that a member drops as forged do not block an older one', async () => {
  const {ana, ben, cleo, advanceTime} = await createTestPack({memberCount: 3});
  cleo.radio.setPower(false);
  await ana.sendText('Genuine');
  await advanceTime(MINUTE_MS);
  ana.radio.setPower(false);
  const data = new Uint8Array(40);
  new DataView(data.buffer).setUint32(0, cleo.nodeId, true);
  for (const msgId of range(2, 22)) {
    await injectFrame(ben, {
      senderNodeId: ana.nodeId,
      msgId,
      kind: MessageKind.TEXT,
      isDirect: true,
      data,
    });
  }
  await advanceTime(HOUR_MS);

  cleo.radio.setPower(true);
  await advanceTime(10 * MINUTE_MS);

  expect(await cleo.listTexts()).toEqual(['Genuine']);
});
