import range from 'lodash/range';

import {MessageKind} from '../../../src/protocol/messageKinds';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {PHOTO_CONTENT} from '../../support/testContents';
import {listSentFrames, loseFrames} from '../../support/testFrames';
import {createTestPack} from '../../support/testWorld';

const DANGER_STICKER = {type: 'sticker', sticker: 'danger', argument: 0};

const createPackWithoutCleo = async () => {
  const simulation = await createTestPack({memberCount: 3});
  simulation.cleo.radio.setPower(false);
  return simulation;
};

/** Ana and Ben write in turn. The clocks skip the idle time, which keeps the simulation short. */
const exchangeTexts = async ({phones, advanceTime}, {textCount, intervalMs}) => {
  const texts = range(textCount).map(index => `Text ${index}`);
  for (const [index, text] of texts.entries()) {
    await phones[index % 2].sendText(text);
    await advanceTime(MINUTE_MS);
    phones.forEach(phone => phone.services.clock.shiftTime(intervalMs - MINUTE_MS));
  }
  return texts;
};

const bringCleoBack = async ({cleo, advanceTime}, catchUpMs = 10 * MINUTE_MS) => {
  cleo.radio.setPower(true);
  await advanceTime(catchUpMs);
};

const listContents = async phone => (await phone.listMessages()).map(({content}) => content);

test.each([
  ['49 hours', {textCount: 49, intervalMs: HOUR_MS}],
  ['100 hours', {textCount: 100, intervalMs: HOUR_MS}],
  ['14 days', {textCount: 28, intervalMs: 12 * HOUR_MS}],
])('a member who was away for %s gets every text, in order', async (_, conversation) => {
  const simulation = await createPackWithoutCleo();
  const texts = await exchangeTexts(simulation, conversation);

  await bringCleoBack(simulation, conversation.textCount * MINUTE_MS);

  expect(await listContents(simulation.cleo)).toEqual(texts.map(text => ({type: 'text', text})));
});

test('an urgent sticker is repaired first, then the newest text', async () => {
  const simulation = await createPackWithoutCleo();
  const {ana, ben} = simulation;
  await ana.sendContent(DANGER_STICKER);
  await exchangeTexts(simulation, {textCount: 6, intervalMs: HOUR_MS});
  ben.radio.setPower(false);

  await bringCleoBack(simulation);

  const repairs = (await listSentFrames(ana)).filter(
    frame => frame.isRepair && frame.senderNodeId === ana.nodeId && frame.kind !== MessageKind.ROLE,
  );
  expect(repairs.map(frame => frame.msgId)).toEqual([1, 4, 3, 2]);
});

test('an expired photo leaves a marker before its sender’s next text', async () => {
  const simulation = await createPackWithoutCleo();
  await simulation.ana.sendContent(PHOTO_CONTENT);
  await simulation.advanceTime(2 * MINUTE_MS);
  await exchangeTexts(simulation, {textCount: 3, intervalMs: DAY_MS});

  await bringCleoBack(simulation);

  expect(await simulation.cleo.listMessages()).toMatchObject([
    {
      senderNodeId: simulation.ana.nodeId,
      content: {type: 'gap', firstSequence: 1, lastSequence: 1},
    },
    {content: {text: 'Text 0'}},
    {content: {text: 'Text 1'}},
    {content: {text: 'Text 2'}},
  ]);
});

test('texts older than the repair window are marked as missing', async () => {
  const simulation = await createPackWithoutCleo();
  await exchangeTexts(simulation, {textCount: 20, intervalMs: DAY_MS});

  await bringCleoBack(simulation);

  expect((await listContents(simulation.cleo)).filter(({type}) => type === 'gap')).toMatchObject([
    {firstSequence: 1},
    {firstSequence: 1},
  ]);
});

test('every member who lacks a text gets a marker, although only one of them requests it', async () => {
  const {phones, advanceTime} = await createTestPack({memberCount: 5});
  const [ana, ...receivers] = phones;
  await Promise.all(receivers.map(phone => loseFrames(phone, frame => frame.msgId === 1)));
  await ana.sendText('One');
  await ana.sendText('Two');

  await advanceTime(70 * SECOND_MS);

  for (const phone of receivers) {
    expect(await listContents(phone)).toMatchObject([{type: 'gap'}, {text: 'Two'}]);
  }
});

describe('the marker of a gap', () => {
  const loseFirstTexts = async () => {
    const simulation = await createTestPack({memberCount: 2});
    await loseFrames(simulation.ben, frame => frame.msgId <= 2);
    for (const text of ['One', 'Two', 'Three']) {
      await simulation.ana.sendText(text);
    }
    return simulation;
  };

  test('does not appear in the first minute', async () => {
    const {ben, advanceTime} = await loseFirstTexts();

    await advanceTime(55 * SECOND_MS);

    expect(await listContents(ben)).toEqual([{type: 'text', text: 'Three'}]);
  });

  test('does not count as unread', async () => {
    const {ben, advanceTime} = await loseFirstTexts();

    await advanceTime(5 * MINUTE_MS);

    expect((await ben.listMessages())[0]).toMatchObject({content: {type: 'gap'}, isUnread: false});
  });

  test('shrinks as its messages arrive', async () => {
    const {ben, advanceTime} = await loseFirstTexts();
    await advanceTime(5 * MINUTE_MS);

    await loseFrames(ben, frame => frame.msgId === 1);
    await advanceTime(HOUR_MS);

    expect(await listContents(ben)).toMatchObject([
      {lastSequence: 1},
      {text: 'Two'},
      {text: 'Three'},
    ]);
  });

  test('disappears when the gap is filled', async () => {
    const {ben, advanceTime} = await loseFirstTexts();
    await advanceTime(5 * MINUTE_MS);

    await loseFrames(ben, () => false);
    await advanceTime(HOUR_MS);

    expect(await listContents(ben)).toMatchObject([{text: 'One'}, {text: 'Two'}, {text: 'Three'}]);
  });
});
