import {pressButtons, pressElement} from './commonSteps';

// Each `phone` is one of `preview.phones`. The `open` functions begin on the Start screen.

export const WIDEST_CALLSIGN = 'WWWWWWWWWWWW';

/** Opens the sheet of a member from the Pack tab, then presses the buttons in `names`. */
export const openMember = async (phone, callsign, ...names) => {
  await pressElement(phone.getByTestId('member-row').getByText(callsign, {exact: true}));
  await pressButtons(phone, ...names);
};

/** The one tap that follows creating or joining a pack. */
export const chooseTripSharing = phone =>
  pressElement(phone.getByRole('radio', {name: /^During trips/}));

export const openJoinCard = async (phone, callsign) => {
  await pressButtons(phone, 'Create or join a pack', 'Join pack');
  await phone.getByLabel('Your callsign').fill(callsign);
  await pressButtons(phone, 'Show my card');
};

/** Scans a card that belongs to no phone. A negative `lifetimeMs` makes an expired one. */
export const scanCard = async (preview, callsign, lifetimeMs) => {
  const createText = (host, card) => host.createCardText(card.callsign, card.lifetimeMs);
  await preview.scanText(await preview.runInHost(createText, {callsign, lifetimeMs}));
};

/** The first phone admits members who have no phones. */
export const admitMembers = (preview, callsigns) =>
  preview.runInHost(async ({phones: [phone], createCardText}, names) => {
    for (const name of names) {
      const scan = {packId: phone.getPack().id, qrText: createCardText(name)};
      await phone.runtime.core.messaging.admitMember(scan);
    }
  }, callsigns);
