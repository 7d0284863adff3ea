import AppError from '../AppError';
import {FACTORY_PIN} from './radioLink';

// The radio stores the PIN as a number, which would drop a leading zero.
const PIN_PATTERN = /^[1-9]\d{5}$/;

/** Converts a PIN as typed to a number. The errors omit the value, which is a secret. */
export const parsePin = input => {
  const digits = String(input).replace(/\s/g, '');
  if (!PIN_PATTERN.test(digits)) {
    throw new AppError('RADIO_PIN_INVALID', 'pin must be 6 digits without a leading zero');
  }
  const pin = Number(digits);
  if (pin === FACTORY_PIN) {
    throw new AppError('RADIO_PIN_IS_FACTORY', 'pin must differ from FACTORY_PIN');
  }
  return pin;
};
