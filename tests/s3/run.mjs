// Runs the MediaStore contract against the S3-protocol bucket whose URL is the first argument.
import { startProcess } from '../../dev/scripts/childProcess.mjs';
import { SetupError } from '../../dev/scripts/prerequisites.mjs';
import { runScript } from '../../dev/scripts/runScript.mjs';
import jestConfig from '../../jest.config.js';

await runScript(async () => {
  const [bucketUrl] = process.argv.slice(2);
  if (!bucketUrl) throw new SetupError('Usage: npm run test:s3 -- <bucket URL>');

  const [unitProject] = jestConfig.projects;
  const config = {
    ...unitProject,
    displayName: 's3',
    roots: ['<rootDir>/tests/s3'],
    testTimeout: jestConfig.testTimeout,
  };
  const args = ['node_modules/jest/bin/jest.js', '--config', JSON.stringify(config)];
  return startProcess(process.execPath, args, { env: { MEDIA_BUCKET_URL: bucketUrl } }).exit;
});
