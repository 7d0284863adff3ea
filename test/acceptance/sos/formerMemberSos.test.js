import {renderSosPack, runAndDeliver} from './sosSteps';

const BANNER_TITLE = 'SOS from Ben in Ridge';

test('a silenced SOS loses its banner once its sender is marked as left', async () => {
  const {view, ana, ben} = await renderSosPack();
  await runAndDeliver(view, ben.startSos);
  await view.pressButton('Silence without confirming');
  expect(view.getByText(BANNER_TITLE)).toBeOnTheScreen();

  await view.runAction(() => ana.changeMember('markLeft', ben));

  expect(view.queryByText(BANNER_TITLE)).toBeNull();
});
