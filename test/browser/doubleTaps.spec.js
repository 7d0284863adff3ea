import {openChat} from './support/chatSteps';
import {expect, test} from './support/preview';

test('a double tap on Attach leaves its sheet open', async ({openPreview}) => {
  const chat = await openChat(openPreview);

  await chat.getButton('Attach').dblclick();

  await expect(chat.getButton('Morse')).toBeInViewport();
});
