const PHONE_RADIO_IDS = ['4f2a', '91c7', 'd03e'];
const FIRST_MEMBER_RADIO_NUMBER = 0xb100;

export const MAX_PHONE_COUNT = PHONE_RADIO_IDS.length;

/** Every phone also finds these radios: a spare, a used one, an outdated one and another model. */
export const SHARED_RADIOS = [
  {id: '7b15', role: null, rssi: -66, model: 'WISMESH_TAG'},
  {
    id: 'e25b',
    role: null,
    rssi: -71,
    name: 'JD_e25b',
    history: 'formerOwner',
    firmwareVersion: '2.7.26',
  },
  {id: 'a6e0', role: null, rssi: -78, firmwareVersion: '2.5.15'},
  {id: '38cd', role: null, rssi: -89, model: 'OTHER'},
];

export const getRadioId = deviceIndex =>
  PHONE_RADIO_IDS[deviceIndex] ?? (FIRST_MEMBER_RADIO_NUMBER + deviceIndex).toString(16);
