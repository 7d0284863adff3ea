import {getKeyTimeouts} from '../../../src/codecs/morse';
import {saveSetting} from '../../../src/redux/settings';
import {runAccessibilityAction} from '../commonSteps';
import {fireTouch, holdAndRelease, holdButton, renderMediaPack, TRANSFER_MS} from './mediaSteps';

const KEY = 'Morse key';
const INPUT = 'Text to send as Morse';
const DELETE = 'Delete the last letter or space';
const PRESS_MS = {'.': 80, '-': 400};
const {letterTimeoutMs, wordTimeoutMs} = getKeyTimeouts(12);

const openMorseMode = async () => {
  const pack = await renderMediaPack();
  await pack.anaView.pressButton('Attach');
  await pack.anaView.pressButton('Morse');
  return pack;
};

const keyLetters = async (view, ...letters) => {
  for (const letter of letters) {
    for (const signal of letter) {
      await holdAndRelease(view, KEY, PRESS_MS[signal]);
    }
    await view.advanceTime(letterTimeoutMs);
  }
};

const typeDraft = async (view, text) => {
  await view.pressButton('Type instead');
  await view.typeText(INPUT, text);
};

describe('the Morse key', () => {
  test('sends what was keyed', async () => {
    const {anaView, benView} = await openMorseMode();

    await keyLetters(anaView, '---', '-.-');
    await anaView.pressButton('Send Morse');
    await anaView.advanceTime(TRANSFER_MS);

    expect(benView.getByText('OK')).toBeOnTheScreen();
  });

  test('decodes a letter before it is complete', async () => {
    const {anaView} = await openMorseMode();

    await holdAndRelease(anaView, KEY, PRESS_MS['-']);

    expect(anaView.getByText('T')).toBeOnTheScreen();
  });

  test('starts a word after a long pause', async () => {
    const {anaView} = await openMorseMode();
    await keyLetters(anaView, '-');

    await anaView.advanceTime(wordTimeoutMs);
    await keyLetters(anaView, '.');

    expect(anaView.getByText('T E')).toBeOnTheScreen();
  });

  test('replaces a deleted letter without starting a word', async () => {
    const {anaView} = await openMorseMode();
    await keyLetters(anaView, '-', '-');

    await anaView.pressButton(DELETE);
    await anaView.advanceTime(wordTimeoutMs);
    await keyLetters(anaView, '.');

    expect(anaView.getByText('TE')).toBeOnTheScreen();
  });

  test('deletes an unwanted word gap', async () => {
    const {anaView} = await openMorseMode();
    await keyLetters(anaView, '-');
    await anaView.advanceTime(wordTimeoutMs);

    await anaView.pressButton(DELETE);
    await keyLetters(anaView, '.');

    expect(anaView.getByText('TE')).toBeOnTheScreen();
  });

  test('adds no signal for an interrupted press', async () => {
    const {anaView} = await openMorseMode();

    await holdButton(anaView, KEY, PRESS_MS['.']);
    await fireTouch(anaView, KEY, 'responderTerminate');

    expect(anaView.getByLabelText('Send Morse')).toBeDisabled();
  });

  test('works by screen reader actions, without timeouts', async () => {
    const {anaView} = await openMorseMode();

    for (const actionName of ['addDash', 'activate', 'endLetter', 'activate']) {
      await runAccessibilityAction(anaView, KEY, actionName);
      await anaView.advanceTime(wordTimeoutMs);
    }

    expect(anaView.getByText('NE')).toBeOnTheScreen();
  });
});

describe('typed Morse', () => {
  test('ignores letter case and extra spaces', async () => {
    const {ana, anaView} = await openMorseMode();

    await typeDraft(anaView, '  at   Hut ');
    await anaView.pressButton('Send Morse');

    const [{content}] = await ana.listMessages();
    expect(content).toEqual({type: 'morse', code: '.- - / .... ..- -', alphabetId: 'en'});
  });

  test('keeps Ukrainian letters in the own bubble of an English app', async () => {
    const {anaView} = await openMorseMode();

    await typeDraft(anaView, 'привіт');
    await anaView.pressButton('Send Morse');

    expect(anaView.getByText('ПРИВІТ')).toBeOnTheScreen();
  });

  test('is cleared once it is sent', async () => {
    const {anaView} = await openMorseMode();
    await typeDraft(anaView, 'ok');

    await anaView.pressButton('Send Morse');

    expect(anaView.getByLabelText(INPUT)).toHaveDisplayValue('');
  });

  test('is not discarded without a question', async () => {
    const {anaView} = await openMorseMode();
    await typeDraft(anaView, 'ok');

    await anaView.pressButton('Close Morse mode');
    await anaView.pressButton('Keep writing');

    expect(anaView.getByLabelText(INPUT)).toHaveDisplayValue('ok');
  });

  test('can be continued with the key', async () => {
    const {anaView} = await openMorseMode();
    await typeDraft(anaView, 'hu');

    await anaView.pressButton('Use the Morse key');
    await keyLetters(anaView, '-');

    expect(anaView.getByText('HUT')).toBeOnTheScreen();
  });

  test('is refused with the unsupported characters named', async () => {
    const {anaView} = await openMorseMode();

    await typeDraft(anaView, 'ok #1 😀');

    expect(anaView.getByText('Not in this Morse alphabet: # 😀')).toBeOnTheScreen();
    expect(anaView.getByLabelText('Send Morse')).toBeDisabled();
  });

  test('is refused over the limit', async () => {
    const {anaView} = await openMorseMode();

    await typeDraft(anaView, '0'.repeat(200));

    expect(anaView.getByText(/Too long for one Morse message/)).toBeOnTheScreen();
    expect(anaView.getByLabelText('Send Morse')).toBeDisabled();
  });
});

describe('playback', () => {
  test('plays the draft as tone and vibration', async () => {
    const {ana, anaView} = await openMorseMode();
    await typeDraft(anaView, 'a');

    await anaView.pressButton('Play the draft');

    expect(ana.services.audioPlayer.isPlaying()).toBe(true);
    expect(ana.services.vibration.playedPatterns).toEqual([[100, 100, 300]]);
  });

  test('stops when Morse mode is closed', async () => {
    const {ana, anaView} = await openMorseMode();
    await typeDraft(anaView, 'hello');
    await anaView.pressButton('Play the draft');

    await anaView.pressButton('Close Morse mode');
    await anaView.pressButton('Discard');

    expect(ana.services.vibration.isVibrating()).toBe(false);
  });

  test('plays a bubble at the speed in the settings', async () => {
    const preparePhones = ({ben}) =>
      ben.runtime.store.dispatch(saveSetting('morseWordsPerMinute', 20));
    const {ben, benView, sendFromAna} = await renderMediaPack({preparePhones});
    await sendFromAna({type: 'morse', code: '.-'});

    await benView.pressButton('Play Morse');

    expect(ben.services.vibration.playedPatterns).toEqual([[60, 60, 180]]);
  });
});

describe('the alphabet of a bubble', () => {
  const HUT_CONTENT = {type: 'morse', code: '.... ..- -'};

  test("starts in the app's language", async () => {
    const {benView, sendFromAna} = await renderMediaPack({locale: 'uk-UA'});

    await sendFromAna(HUT_CONTENT);

    expect(benView.getByText('ГУТ')).toBeOnTheScreen();
  });

  test('can be switched for that bubble alone', async () => {
    const {benView, sendFromAna} = await renderMediaPack();
    await sendFromAna(HUT_CONTENT);
    await sendFromAna(HUT_CONTENT);

    await benView.pressButton('Morse alphabet: English');
    await benView.pressElement(benView.getByRole('radio', {name: /Українська/}));

    expect(benView.getByText('ГУТ')).toBeOnTheScreen();
    expect(benView.getByText('HUT')).toBeOnTheScreen();
  });
});
