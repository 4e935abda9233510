// Loading the app takes several seconds, so each platform runs every file here as one suite.
import { readdirSync } from 'node:fs';

import '../support/phone';

const testFileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.test.js'));

describe.each(testFileNames)('%s', (fileName) => {
  require(`./${fileName}`);
});
