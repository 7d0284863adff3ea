import {fireEvent} from '@testing-library/react-native';

import {SECOND_MS} from '../../../src/timeUnits';
import {openThread} from '../../support/appPhone';
import {fillDisk} from '../../support/testStorage';
import {createAppPack} from '../commonSteps';
import {renderChat, startChat} from './chatSteps';

describe('a draft', () => {
  const getStoredDraft = phone => phone.messaging.getDraft(phone.getThread());

  test('belongs to its thread', async () => {
    const {chat, ana, ben} = await startChat(2);
    await chat.typeText('Message', 'Half a thought');

    await chat.runAction(() => openThread(ana, ben));
    expect(chat.getInput()).toHaveDisplayValue('');
    await chat.pressButton('Back');

    expect(chat.getInput()).toHaveDisplayValue('Half a thought');
  });

  test('survives closing its thread', async () => {
    const {chat, ana, ben} = await startChat(2);
    await chat.runAction(() => openThread(ana, ben));
    await chat.typeText('Message', 'Half a thought');

    await chat.pressButton('Back');
    await chat.runAction(() => openThread(ana, ben));

    expect(chat.getInput()).toHaveDisplayValue('Half a thought');
  });

  test('survives a restart', async () => {
    const simulation = await createAppPack(1);
    const [ana] = simulation.phones;
    const firstChat = await renderChat(simulation, ana);
    await firstChat.typeText('Message', 'Half a thought');

    await firstChat.runAction(ana.restart);
    const secondChat = await renderChat(simulation, ana);

    expect(secondChat.getInput()).toHaveDisplayValue('Half a thought');
  });

  test.each([
    ['typing pauses', ({chat}) => chat.advanceTime(SECOND_MS)],
    ['the input loses focus', ({chat}) => chat.runAction(() => fireEvent(chat.getInput(), 'blur'))],
    ['another tab opens', ({chat}) => chat.pressTab('Pack')],
    [
      'the app goes to the background',
      ({chat, ana}) => chat.runAction(() => ana.services.appState.setForeground(false)),
    ],
  ])('is stored when %s', async (_, triggerSave) => {
    const {chat, ana} = await startChat(1);
    await chat.typeText('Message', 'Half a thought');
    expect(await getStoredDraft(ana)).toBe('');

    await triggerSave({chat, ana});

    expect(await getStoredDraft(ana)).toBe('Half a thought');
  });

  test('is deleted as soon as it is sent', async () => {
    const {chat, ana} = await startChat(1);
    await chat.typeText('Message', 'A whole thought');
    await chat.advanceTime(SECOND_MS);

    await chat.pressButton('Send');

    expect(chat.getInput()).toHaveDisplayValue('');
    expect(await getStoredDraft(ana)).toBe('');
  });

  test('that cannot be stored raises no notice', async () => {
    const {chat, ana} = await startChat(1);
    fillDisk(ana);

    await chat.typeText('Message', 'Half a thought');
    await chat.advanceTime(SECOND_MS);

    expect(chat.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
