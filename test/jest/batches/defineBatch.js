import fs from 'node:fs';
import path from 'node:path';

const BATCH_COUNT = 3;

/** Defines the tests of every BATCH_COUNT-th file in test/`projectName`, from `batchIndex` on. */
export const defineBatch = (projectName, batchIndex) => {
  const directory = path.join(__dirname, '../..', projectName);
  const fileNames = fs
    .readdirSync(directory, {recursive: true})
    .filter(fileName => fileName.endsWith('.test.js'))
    .sort()
    .filter((_, index) => index % BATCH_COUNT === batchIndex);

  describe.each(fileNames)('%s', fileName => {
    require(path.join(directory, fileName));
  });
};
