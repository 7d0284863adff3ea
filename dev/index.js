import {onUnexpectedError} from '../test/fakes/fakeLogger';

onUnexpectedError(console.error);

// The host page and each phone's iframe load this bundle, and each evaluates only its own half.
const phoneIndex = new URLSearchParams(window.location.search).get('phone');

if (phoneIndex === null) {
  require('./host/startHost').startHost();
} else {
  require('./phone/startPhone').startPhone(Number(phoneIndex));
}
