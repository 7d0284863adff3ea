import {renderMediaPack} from './mediaSteps';

const INPUT = 'Text to send as Morse';

const pressBackWithDraft = async text => {
  const {anaView: view} = await renderMediaPack({isDirect: true});
  await view.pressButton('Attach');
  await view.pressButton('Morse');
  await view.pressButton('Type instead');
  await view.typeText(INPUT, text);
  await view.pressButton('Back');
  return view;
};

describe('Back in a direct thread in Morse mode', () => {
  test('keeps the draft after "Keep writing"', async () => {
    const view = await pressBackWithDraft('HUT');

    await view.pressButton('Keep writing');

    expect(view.getByLabelText(INPUT)).toHaveDisplayValue('HUT');
  });

  test('closes the thread after "Discard"', async () => {
    const view = await pressBackWithDraft('HUT');

    await view.pressButton('Discard');

    expect(view.getByRole('tab', {name: 'Chat'})).toBeOnTheScreen();
  });

  test('closes the thread without a question if the draft is empty', async () => {
    const view = await pressBackWithDraft('');

    expect(view.getByRole('tab', {name: 'Chat'})).toBeOnTheScreen();
  });
});
