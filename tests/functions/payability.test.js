import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import times from 'lodash/times';

import { replaceCodeTable } from '../../functions/scripts/feeSchedule/replaceCodeTable';
import { checkPayability } from '../../functions/src/payability';
import { buildFeeScheduleCsv } from '../support/feeSchedule';
import { callFunction, createCaller } from '../support/functions.mjs';

describe('checkPayability', () => {
  test.each([
    ['27447', { state: 'payable', status: 'A', assistantPolicy: 'payable', release: 'July 2026' }],
    [' 0671t ', { code: '0671T', state: 'payable', assistantPolicy: 'notPayable' }],
    ['20930', { state: 'notPayable', status: 'B' }],
    ['99999', { state: 'notFound', description: null }],
  ])('answers for "%s"', async (code, expectedReply) => {
    const caller = await createCaller();

    expect(await caller.callFunction('checkPayability', { code })).toMatchObject(expectedReply);
  });

  test('needs a signed-in caller', async () => {
    await expect(callFunction('checkPayability', { code: '27447' })).rejects.toMatchObject({
      reason: 'signed-out',
    });
  });

  test('refuses a code with a modifier', async () => {
    const caller = await createCaller();

    await expect(
      caller.callFunction('checkPayability', { code: '27447-AS' }),
    ).rejects.toMatchObject({ reason: 'invalid-input' });
  });
});

describe('the table of a separate project', () => {
  let firestore;

  beforeEach(() => {
    const projectId = `demo-${randomUUID()}`;
    firestore = getFirestore(initializeApp({ projectId }, projectId));
  });

  function importCodes(codeCount) {
    const entries = times(codeCount, (index) => ({ code: String(10_000 + index), payable: true }));
    return replaceCodeTable(firestore, {
      source: 'test',
      release: 'July 2026',
      effectiveFrom: '2026-07-01',
      entries,
    });
  }

  const countCodes = async () => (await firestore.collection('payabilityCodes').get()).size;

  test('gives no answer before a table is imported', async () => {
    await expect(checkPayability({ firestore }, { input: { code: '27447' } })).rejects.toThrow(
      'no-code-table',
    );
  });

  test('loses the codes that a release dropped', async () => {
    await importCodes(20);

    await importCodes(18);

    expect(await countCodes()).toBe(18);
  });

  test('is unchanged by an import that would remove over a tenth of it', async () => {
    await importCodes(20);

    await expect(importCodes(17)).rejects.toThrow('more than a tenth');

    expect(await countCodes()).toBe(20);
  });
});

describe('the import command', () => {
  const filePath = path.join(process.env.DATA_DIRECTORY, 'feeSchedule.csv');
  const runDryRun = () =>
    spawnSync(process.execPath, ['functions/scripts/importCodes.js', filePath, '--dry-run'], {
      encoding: 'utf8',
      env: {},
    });

  beforeEach(() => writeFileSync(filePath, buildFeeScheduleCsv()));

  test('prints the release and its counts in a dry run', () => {
    expect(runDryRun().stdout).toBe('July 2026 release: 3 codes, 2 payable\n');
  });

  test('refuses a file over 50 MB', () => {
    truncateSync(filePath, 50 * 1024 * 1024 + 1);

    expect(runDryRun()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('at most 50 MB'),
    });
  });
});
