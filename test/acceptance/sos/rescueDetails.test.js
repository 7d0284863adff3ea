import {DELIVERY_MS, renderSosPack, runAndDeliver, startOwnSos} from './sosSteps';

const OWN_POSITION = {latitude: 46.37821, longitude: 13.83664, altitudeM: 2150};
const SENDER_POSITION = {latitude: 46.36514, longitude: 13.82871, altitudeM: 1840};
const HUT = {
  type: 'place',
  itemId: 7,
  kind: 'hut',
  name: 'Vodnik hut',
  latitude: 46.35974,
  longitude: 13.82871,
};

const openRescueDetails = async () => {
  const pack = await renderSosPack({position: OWN_POSITION});
  const {view, ben} = pack;
  await runAndDeliver(view, () => ben.sendContent(HUT));
  await ben.setFix(SENDER_POSITION);
  await runAndDeliver(view, ben.startSos);
  await runAndDeliver(view, () => ben.messaging.setSosDetails({cause: 'injury', peopleCount: 1}));
  await view.pressButton('Confirm');
  return pack;
};

test('"Share" passes on everything that a rescue service asks for', async () => {
  const {view, ana} = await openRescueDetails();

  await view.pressButton('Share');

  expect(ana.services.sharing.getSharedItem().text.split('\n')).toEqual([
    'Ben needs help',
    expect.stringMatching(/^Injury · 1 person · since \d\d:\d\d$/),
    '46.36514 N, 13.82871 E',
    expect.stringMatching(/^Within 6 m · measured at \d\d:\d\d$/),
    'Altitude: 1,840 m',
    expect.stringMatching(/^UTM: 33T 40990\d 513528\d$/),
    'Nearest place: 600 m north of Vodnik hut',
  ]);
});

test('the course has the height difference', async () => {
  const {view} = await openRescueDetails();

  expect(view.getByText('310 m lower')).toBeOnTheScreen();
});

test('the sender adds what happened and how many people with one tap each', async () => {
  const {view, ben} = await startOwnSos();

  await view.pressElement(view.getByRole('radio', {name: 'Avalanche'}));
  await view.pressElement(view.getByRole('radio', {name: '3'}));
  await view.advanceTime(DELIVERY_MS);

  expect(await ben.getSos()).toMatchObject({cause: 'avalanche', peopleCount: 3});
});

test('the details also open for a member who has sent no SOS', async () => {
  const {simulation, view, ben} = await renderSosPack({position: OWN_POSITION});
  const fix = {...SENDER_POSITION, accuracyM: 6, fixedAt: simulation.clock.getTime()};
  await runAndDeliver(view, () => ben.sendContent({type: 'position', fix}));
  await view.pressTab(/Map/);
  await view.pressButton(/^Ben · /);

  await view.pressButton(/Details for rescue/);

  expect(view.getByLabelText('46.36514 N, 13.82871 E')).toBeOnTheScreen();
  expect(view.getByText('1,840 m')).toBeOnTheScreen();
});
