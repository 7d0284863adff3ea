import deburr from 'lodash/deburr';

import AppError from '../../AppError';

export const FIRST_NUMBERED_LABEL = 'RC01';

const DEFAULT_LABELS_BY_ROLE = {member: 'RC', repeater: 'RPT'};
// The firmware stores 4 bytes, so only ASCII gives four characters.
const MAX_LABEL_LENGTH = 4;
const LABEL_PATTERN = /^[A-Z\d]{1,4}$/;

/** Converts the typed `text` to capitals without accents or spaces. */
export const parseLabel = text => {
  const label = deburr(text).replace(/\s/g, '').toUpperCase();
  if (!LABEL_PATTERN.test(label)) {
    throw new AppError('RADIO_LABEL_INVALID', `label must match ${LABEL_PATTERN}`);
  }
  return label;
};

/** Returns the label for a set-up as `role`: the one in the RadioInfo, if the user chose it. */
export const suggestLabel = ({label}, role) =>
  label === null || Object.values(DEFAULT_LABELS_BY_ROLE).includes(label)
    ? DEFAULT_LABELS_BY_ROLE[role]
    : label;

/** Increments the number at the end of `label`: RC09 gives RC10, HUT9 gives HU10, HUT gives HUT2. */
export const getNextLabel = label => {
  const [, prefix, digits] = label.match(/^(.*?)(\d*)$/);
  const number = String(Number(digits || 1) + 1)
    .padStart(digits.length, '0')
    .slice(-MAX_LABEL_LENGTH);
  return prefix.slice(0, MAX_LABEL_LENGTH - number.length) + number;
};

/** Splits an advertised `name` such as 'RC42_ab12' into 'RC42' and '_ab12', the end of its address. */
export const splitRadioName = name => {
  const [, title, addressSuffix] = name.match(/^(.*?)(_[^_]*|)$/s);
  return {title, addressSuffix};
};

/** Returns what the radio that was scanned as `name` advertises while it has `label`. */
export const getAdvertisedName = (name, label) => {
  const {addressSuffix} = splitRadioName(name);
  if (label === null) {
    return name;
  }
  // The firmware takes a label that equals the end of the address for its factory value.
  return (`_${label}` === addressSuffix ? 'Meshtastic' : label) + addressSuffix;
};
