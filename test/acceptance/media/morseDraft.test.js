import {restartApp} from '../../../src/redux/app';
import {SECOND_MS} from '../../../src/timeUnits';
import {openThread} from '../../support/appPhone';
import {renderMediaPack} from './mediaSteps';

const INPUT = 'Text to send as Morse';

const typeDraft = async options => {
  const pack = await renderMediaPack(options);
  await pack.anaView.pressButton('Attach');
  await pack.anaView.pressButton('Morse');
  await pack.anaView.pressButton('Type instead');
  await pack.anaView.typeText(INPUT, 'HUT');
  return pack;
};

const restartIntoChat = async ({ana, anaView}) => {
  await anaView.advanceTime(SECOND_MS);
  await anaView.runAction(() => ana.runtime.store.dispatch(restartApp()));
  await anaView.runAction(() => openThread(ana));
};

describe('a Morse draft', () => {
  test('survives a restart', async () => {
    const pack = await typeDraft();

    await restartIntoChat(pack);

    expect(pack.anaView.getByLabelText(INPUT)).toHaveDisplayValue('HUT');
  });

  test('survives leaving its direct thread', async () => {
    const {ana, ben, anaView} = await typeDraft({isDirect: true});

    await anaView.pressButton('Back');
    await anaView.runAction(() => openThread(ana, ben));

    expect(anaView.getByLabelText(INPUT)).toHaveDisplayValue('HUT');
  });

  test('stays discarded after a restart', async () => {
    const pack = await typeDraft();
    await pack.anaView.advanceTime(SECOND_MS);
    await pack.anaView.pressButton('Close Morse mode');
    await pack.anaView.pressButton('Discard');

    await restartIntoChat(pack);

    expect(pack.anaView.getByLabelText('Message')).toBeOnTheScreen();
  });
});
