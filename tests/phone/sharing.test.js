import {
  buildPhotos,
  chooseMenuAction,
  disconnectNetwork,
  fakeDevice,
  findHeading,
  HIP_CARD,
  KNEE_CARD,
  launchSignedIn,
  ORTIZ,
  pressButton,
  pressControl,
  screen,
  waitFor,
} from '../support/phone';

const RECORDS = {
  surgeons: [ORTIZ],
  procedures: [KNEE_CARD, HIP_CARD],
  photos: [...buildPhotos(1), ...buildPhotos(1, 'hip')],
};

const getFileName = (uri) => decodeURIComponent(uri.split('/').at(-1));

async function waitForItem(items) {
  await waitFor(() => expect(items).toHaveLength(1));
  return items[0];
}

describe('sharing a surgeon', () => {
  beforeEach(async () => {
    await launchSignedIn(RECORDS, 'surgeons/:ortiz');
    await pressButton('Share');
  });

  test('acceptance 11: the e-mail has contact details, both procedures and the photos attached', async () => {
    await pressButton('Open e-mail');

    const { body, attachments } = await waitForItem(fakeDevice.composedEmails);
    expect(body).toMatch(/l\.ortiz@example\.org.*Total hip, anterior.*Total knee arthroplasty/s);
    expect(attachments.map(getFileName)).toEqual([
      'Total hip, anterior - Back table 1.jpg',
      'Total knee arthroplasty - Back table 2.jpg',
    ]);
  });

  test('the patient-information reminder is shown', async () => {
    expect(await screen.findByText(/Leave out patient information/)).toBeVisible();
  });

  test('a text message carries a link for each photo', async () => {
    await pressControl('radio', 'Text message');
    await pressButton('Open message');

    expect(
      (await waitForItem(fakeDevice.composedTexts)).match(/Back table http\S+\/[0-9a-f]{20}$/gm),
    ).toHaveLength(2);
  });

  test('offline, the user is told that links are missing and can send the rest', async () => {
    disconnectNetwork();
    await pressControl('radio', 'Text message');

    await pressButton('Open message');
    await findHeading('2 photos can’t be included yet');
    await pressButton('Continue with the rest');

    expect(await waitForItem(fakeDevice.composedTexts)).not.toContain('PHOTOS');
  });

  test('without a mail account, one PDF goes to the share sheet', async () => {
    fakeDevice.hasMailAccount = false;

    await pressButton('Open e-mail');

    expect(getFileName(await waitForItem(fakeDevice.sharedFileUris))).toBe('Dr Ortiz.pdf');
  });

  test('Copy includes only the chosen content', async () => {
    await pressControl('checkbox', 'Contact details');
    await pressButton('Select none');

    await pressButton('Copy');

    expect(fakeDevice.clipboardText).toBe(
      'Dr. Lena Ortiz\n\nGENERAL PREFERENCES\nGloves: 6.5\nLikes the room cold.',
    );
  });
});

test('sharing one photo shows the patient-information reminder first', async () => {
  await launchSignedIn(RECORDS, 'photos/:knee-photo-0');
  await waitFor(() => expect(screen.getByLabelText('Share photo')).toBeEnabled());

  await pressButton('Share photo');
  await screen.findByText(/Leave out patient information/);
  await pressButton('Share');

  expect(getFileName(await waitForItem(fakeDevice.sharedFileUris))).toBe(
    'Total knee arthroplasty - Back table 1.jpg',
  );
});

test('a printed card has its photos inlined', async () => {
  await launchSignedIn(RECORDS, 'procedures/:knee');

  await chooseMenuAction('Print');

  expect(await waitForItem(fakeDevice.printedPages)).toContain('src="data:image/jpeg;base64,/9j/');
});

test('saving a PDF shows the patient-information reminder first', async () => {
  await launchSignedIn(RECORDS, 'procedures/:knee');

  await chooseMenuAction('Save as PDF');
  await screen.findByText(/Leave out patient information/);
  await pressButton('Share');

  expect(getFileName(await waitForItem(fakeDevice.sharedFileUris))).toBe(
    'Total knee arthroplasty.pdf',
  );
});
