const PAGE_BYTES = 4096;

/** Returns a copy of `fileBytes` in which the page that contains the byte at `offset` is zeroed. */
const erasePageAt = (fileBytes, offset) => {
  const pageOffset = offset - (offset % PAGE_BYTES);
  return fileBytes.slice().fill(0, pageOffset, pageOffset + PAGE_BYTES);
};

/** Returns a `damageFile` that erases the root page of the table or index `name`. */
export const eraseRootPage = name => (fileBytes, database) => {
  const [{rootpage}] = database.execute('SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    name,
  ]);
  return erasePageAt(fileBytes, (rootpage - 1) * PAGE_BYTES);
};

/** Returns a `damageFile` that erases the first page with `text` on it. */
export const erasePageWithText = text => fileBytes =>
  erasePageAt(fileBytes, Buffer.from(fileBytes).indexOf(text));

export const emptyFile = () => new Uint8Array(0);

export const truncateFile = fileBytes => fileBytes.slice(0, fileBytes.length / 2);

/** Restarts `phone` on the result of `damageFile(fileBytes, database)`. */
export const restartWithDamage = async (phone, damageFile) => {
  const {database} = phone.services;
  await phone.stop();
  await database.loadFile(damageFile(database.exportFile(), database));
  await phone.start();
};
