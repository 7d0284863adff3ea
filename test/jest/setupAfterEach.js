import {phoneDatabases} from '../support/phoneDatabases';
import {takeUnexpectedErrors} from '../support/unexpectedErrors';

// An exception in work that no test awaits reaches only the logger.
afterEach(() => {
  const errors = takeUnexpectedErrors();
  if (errors.length > 0) {
    throw new Error(`the app logged ${errors.length} unexpected errors`, {cause: errors[0]});
  }
});

// The phones of a `beforeAll` serve several tests, and are kept.
beforeEach(() => {
  phoneDatabases.length = 0;
});
afterEach(() => Promise.all(phoneDatabases.map(database => database.deleteFile())));
