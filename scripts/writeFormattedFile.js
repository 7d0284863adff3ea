import fs from 'node:fs';
import path from 'node:path';
import prettier from 'prettier';

import {PROJECT_ROOT} from './commands';

/** Writes `source` to `file`, a path in the project, in the form that `npm run lint` accepts. */
export const writeFormattedFile = async (file, source) => {
  const filepath = path.join(PROJECT_ROOT, file);
  const options = await prettier.resolveConfig(filepath);
  fs.writeFileSync(filepath, await prettier.format(source, {...options, filepath}));
};
