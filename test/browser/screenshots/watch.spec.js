import {MINUTE_MS} from '../../../src/timeUnits';
import {
  getButton,
  openTab,
  pressButtons,
  pressElement,
  pressTab,
  readWarnings,
} from '../support/commonSteps';
import {openMember} from '../support/membershipSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';

const closeSheet = phone => pressElement(getButton(phone, 'Close'), {position: {x: 8, y: 30}});

const pressRow = (phone, name) => pressElement(phone.getByRole('button', {name}).last());

const captureMembers = async ({preview, phone, capture}) => {
  await capture('pack');

  await openMember(phone, 'Ilka');
  await capture('member');
  await pressButtons(phone, 'Locate');
  await preview.advanceTime(MINUTE_MS);
  await capture('located');

  await closeSheet(phone);
  await pressButtons(phone, 'Gear check');
  await capture('gear-check');
};

const captureTrip = async ({phone, capture}) => {
  await pressRow(phone, /^Trip until/);
  await capture('trip');

  await pressButtons(phone, 'Extend trip');
  await capture('extend-trip');

  await pressRow(phone, /^My position/);
  await capture('sharing-choice');

  await pressButtons(phone, 'Back');
  await pressRow(phone, /^Trip until/);
  await pressButtons(phone, 'End trip');
  await capture('end-trip');

  await readWarnings(phone, 'End trip');
  await pressButtons(phone, 'End trip');
  await pressRow(phone, /^Start a trip/);
  await capture('start-trip');
};

const captureRequests = async ({preview, phone, capture}) => {
  await pressButtons(phone, 'Roll call');
  await preview.advanceTime(MINUTE_MS);
  await preview.runInHost(async ({getMember}) => {
    const answers = {Mara: 'ok', Jonas: 'ok', Noor: 'ok', Ilka: 'needHelp'};
    for (const [callsign, answer] of Object.entries(answers)) {
      await getMember(callsign).answerNewest('text', 'gotIt');
      await getMember(callsign).answerNewest('rollCall', answer);
    }
  });
  await preview.advanceTime(MINUTE_MS);
  await capture('roll-call');

  await preview.runInHost(async ({getMember}) => {
    await getMember('Jonas').sendSticker('danger');
    await getMember('Mara').sendContent({type: 'rollCall'});
    await getMember('Mara').sendContent({type: 'locate'}, {to: 'Lena'});
  });
  await preview.advanceTime(MINUTE_MS);
  await capture('asked');

  await preview.openThread('Mara');
  await capture('locate-request');
};

const captureHelpRequest = async ({preview, phone, capture}) => {
  await preview.runInHost(({getMember}) => getMember('Jonas').sendSticker('needHelp'));
  await preview.advanceTime(2 * MINUTE_MS);
  await capture('help-pack');

  await openMember(phone, 'Jonas');
  await capture('help-member');

  await closeSheet(phone);
  await pressTab(phone, 'Map');
  await capture('help-map');
};

const FLOWS = {
  help: captureHelpRequest,
  members: captureMembers,
  trip: captureTrip,
  requests: captureRequests,
};
const OPTIONS_BY_SUFFIX = {'': {}, '-large-text': SMALL_PHONE_WITH_LARGE_TEXT};

for (const [flowName, captureFlow] of Object.entries(FLOWS)) {
  for (const [suffix, options] of Object.entries(OPTIONS_BY_SUFFIX)) {
    test(`the watch: ${flowName}${suffix}`, async ({openPreview}) => {
      const preview = await openPreview({scenario: 'trip', ...options});
      const [phone] = preview.phones;
      await openTab(phone, 'Pack');
      await captureFlow({
        preview,
        phone,
        capture: name => preview.capture(`watch/${name}${suffix}`),
      });
    });
  }
}

test('the gear check of 64 members', async ({openPreview}) => {
  const preview = await openPreview({scenario: 'full-pack'});
  await openTab(preview.phones[0], 'Pack');
  await pressButtons(preview.phones[0], 'Gear check');
  await preview.capture('watch/gear-check-full-pack');
});

test('the Pack tab in German', async ({openPreview}) => {
  const preview = await openPreview({scenario: 'trip', locale: 'de-DE', width: 320, height: 640});
  const [phone] = preview.phones;
  await pressButtons(phone, 'Weiter');
  await pressElement(phone.getByRole('tab', {name: 'Gruppe'}));
  await preview.capture('watch/pack-german');

  await openMember(phone, 'Ilka');
  await preview.capture('watch/member-german');
});
