import {MINUTE_MS} from '../../../src/timeUnits';
import {getButton, openTab, pressButtons, pressElement} from '../support/commonSteps';
import {openMember, admitMembers} from '../support/membershipSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';

const openMembers = async (openPreview, options) => {
  const preview = await openPreview(options);
  const [phone] = preview.phones;
  await openTab(phone, 'Pack');
  return {preview, phone};
};

/** Mara, the other commander of the trip, changes Lena's membership. */
const changeOwnMember = async (preview, type) => {
  await preview.runInHost(
    (host, value) => host.getMember('Mara').changeMember(value, 'Lena'),
    type,
  );
  await preview.advanceTime(MINUTE_MS);
};

test('a commander', async ({openPreview}) => {
  const {preview, phone} = await openMembers(openPreview, {scenario: 'trip'});
  await preview.capture('members/commander');

  await admitMembers(preview, ['Anja']);
  await openMember(phone, 'Anja', 'Role and removal');
  await preview.capture('members/actions');

  await pressButtons(phone, 'Promote to commander');
  await preview.capture('members/promote');

  await pressButtons(phone, 'Cancel');
  await openMember(phone, 'Anja', 'Role and removal', 'Remove from pack');
  await preview.capture('members/mark-as-left');

  await pressButtons(phone, 'Remove');
  await openMember(phone, 'Mara', 'Role and removal', 'Demote to member', 'Demote');
  await openMember(phone, 'Lena', 'Role and removal');
  await preview.capture('members/last-commander');

  await getButton(phone, 'Close').click({position: {x: 8, y: 200}});
  await getButton(phone, 'Leave pack').scrollIntoViewIfNeeded();
  await preview.capture('members/former');

  await pressButtons(phone, 'Leave pack');
  await pressElement(phone.getByRole('radio', {name: 'Jonas'}));
  await preview.capture('members/leave-successor');
});

test('a member', async ({openPreview}) => {
  const {preview, phone} = await openMembers(openPreview, {scenario: 'trip'});
  await changeOwnMember(preview, 'demote');
  await preview.capture('members/member');

  await pressButtons(phone, 'Leave pack');
  await preview.capture('members/leave');

  await pressButtons(phone, 'Cancel');
  await changeOwnMember(preview, 'markLeft');
  await preview.capture('members/marked-as-left');
});

test('alone', async ({openPreview}) => {
  const {preview, phone} = await openMembers(openPreview, {scenario: 'alone'});
  await preview.capture('members/alone');

  await preview.runInPhone(({runtime, getPack}) =>
    runtime.core.messaging.startSos({packId: getPack().id}),
  );
  await pressButtons(phone, 'Leave pack');
  await preview.capture('members/leave-during-sos');
});

test('64 members', async ({openPreview}) => {
  const {preview, phone} = await openMembers(openPreview, {scenario: 'full-pack'});
  await preview.capture('members/full-pack');

  await pressButtons(phone, 'Add member');
  await preview.capture('admission/pack-full');
});

test('a legacy pack', async ({openPreview}) => {
  const {preview, phone} = await openMembers(openPreview, {scenario: 'legacy'});
  await preview.advanceTime(MINUTE_MS);
  await preview.capture('members/legacy');

  await preview.runInPhone(async ({runtime, services: {secureStorage}}) => {
    await runtime.stop();
    await Promise.all((await secureStorage.listSecretNames()).map(secureStorage.deleteSecret));
    await runtime.start();
  });
  await openTab(phone, 'Pack');
  await preview.capture('members/keys-missing');
});

test('members with large text', async ({openPreview}) => {
  const options = {scenario: 'trip', ...SMALL_PHONE_WITH_LARGE_TEXT};
  const {preview, phone} = await openMembers(openPreview, options);
  await preview.capture('members/large-text');

  await phone.getByRole('button', {name: /^Jonas/}).scrollIntoViewIfNeeded();
  await preview.capture('members/row-large-text');

  await openMember(phone, 'Mara', 'Role and removal');
  await preview.capture('members/actions-large-text');

  await pressButtons(phone, 'Remove from pack');
  await preview.capture('members/mark-as-left-large-text');
});
