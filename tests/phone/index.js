// Loading the app takes several seconds, so each platform runs every file here as one suite.
// A file named *.ios.test.js or *.android.test.js runs on that platform only.
import { readdirSync } from 'node:fs';

import { Platform } from 'react-native';

import '../support/phone';

const FILE_NAME_PATTERN = new RegExp(`^\\w+(\\.${Platform.OS})?\\.test\\.js$`);
const testFileNames = readdirSync(__dirname).filter((name) => FILE_NAME_PATTERN.test(name));

describe.each(testFileNames)('%s', (fileName) => {
  require(`./${fileName}`);
});
