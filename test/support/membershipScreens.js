import {within} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import {renderPhones} from './renderPhones';

// Each `view` is a result of `renderPhones`. The `open` functions begin on the Start screen.

export const openPackTab = async view => {
  await view.pressButton('Continue');
  await view.pressTab(/^Pack/);
};

export const openPacks = view => view.pressButton('Create or join a pack');

export const openJoinCard = async (view, callsign) => {
  await openPacks(view);
  await view.pressButton('Join pack');
  await view.typeText('Your callsign', callsign);
  await view.pressButton('Show my card');
};

/** The one tap that follows creating or joining a pack. */
export const chooseTripSharing = view =>
  view.pressElement(view.getByRole('radio', {name: /^During trips/}));

export const openCardScanner = async view => {
  await openPackTab(view);
  await view.pressButton('Add member');
};

export const renderPackTab = async (simulation, phone = simulation.phones[0]) => {
  const [view] = await renderPhones(simulation, [phone]);
  await openPackTab(view);
  return view;
};

/** The text of the QR code that the phone is showing. */
export const readQrCode = view =>
  within(view.getByTestId('qr-code')).UNSAFE_getByType(QRCode).props.value;

export const getMemberRow = (view, callsign) =>
  within(view.getAllByTestId('member-row').find(row => within(row).queryByText(callsign)));

/** Leaves the phone as a restored backup does: with its database but without its keychain. */
export const deletePackKeys = async phone => {
  const {secureStorage} = phone.services;
  await Promise.all((await secureStorage.listSecretNames()).map(secureStorage.deleteSecret));
  await phone.restart();
};
