import {onUnexpectedError} from '../fakes/fakeLogger';

const errors = [];
onUnexpectedError(error => errors.push(error));

/** Returns and forgets the unexpected errors so far. A test that causes one on purpose calls it. */
export const takeUnexpectedErrors = () => errors.splice(0);
