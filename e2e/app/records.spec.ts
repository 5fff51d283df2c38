import { HOUR_MS } from '@home-care-clock/domain';
import sharp from 'sharp';

import { expect, test } from '@/e2e/support/fixtures';
import type { TestPhone } from '@/e2e/support/test-phone';

import {
  attachPhotos,
  chooseOption,
  createPhotoFile,
  expectText,
  fillDateTime,
  fillIncident,
  getButton,
  getInput,
  openTab,
  pressButton,
} from './app-steps';

const visitTest = test.extend<{ phone: TestPhone }>({
  phone: async ({ agency, openApp }, provideFixture) => {
    await agency.clockShift(await agency.createShift(), { kind: 'in' });
    const phone = await openApp({
      user: agency.caregiver,
      settings: { dictatedText: 'took 0.5 mg at 8:30 a.m. and ate well' },
    });
    await pressButton(phone.page, /Walter Osei/);
    await provideFixture(phone);
  },
});

for (const isOffline of [false, true]) {
  const condition = isOffline ? 'offline, with a restart' : 'online';

  async function reconnectAfterRestart({ page, context, restartApp }: TestPhone) {
    if (!isOffline) return;
    await expectText(page, /^Not sent$/);
    await restartApp(new URL(page.url()).pathname);
    await expectText(page, /^Not sent$/);
    await context.setOffline(false);
  }

  visitTest(
    `check 5: a dictated note is edited and submitted ${condition}`,
    async ({ agency, phone }) => {
      const { page, context } = phone;
      await context.setOffline(isOffline);
      await pressButton(page, 'Add note');
      await pressButton(page, 'Dictate');
      await getInput(page, 'Note').fill('walter was cheerful .');
      await pressButton(page, 'Stop dictation');
      await pressButton(page, 'Tidy');
      await pressButton(page, 'Undo tidy');
      await expect(getInput(page, 'Note')).toHaveValue(
        'walter was cheerful . took 0.5 mg at 8:30 a.m. and ate well',
      );
      await pressButton(page, 'Tidy');
      await pressButton(page, 'Submit note');
      await reconnectAfterRestart(phone);

      await expectText(page, /^Submitted$/);
      await expectText(page, 'Dictated');
      await expect(page.getByRole('textbox')).toHaveCount(0);
      const { items } = await agency.coordinator.callApi('listNotes', { query: {} });
      expect(items).toMatchObject([
        {
          text: 'Walter was cheerful. Took 0.5 mg at 8:30 a.m. and ate well.',
          dictated: true,
          status: 'submitted',
        },
      ]);
    },
  );

  visitTest(
    `check 6: an incident with two photos is submitted ${condition}`,
    async ({ agency, phone, openApp }) => {
      const { page, context, controls } = phone;
      await context.setOffline(isOffline);
      await pressButton(page, 'Incident');
      await fillIncident(page);
      await attachPhotos(page, 'Take photo', [await createPhotoFile(3000, 4000)]);
      await expectText(page, 'Photos (1 of 5)');
      await attachPhotos(page, 'Choose photos', [await createPhotoFile()]);
      await expectText(page, 'Photos (2 of 5)');
      await pressButton(page, 'Submit report');
      await reconnectAfterRestart(phone);
      await expectText(page, /^Submitted$/);
      await expect.poll(() => controls.getFileNames()).toEqual([]);

      const {
        items: [incident],
      } = await agency.coordinator.callApi('listIncidents', { query: {} });
      const photos = await Promise.all(
        incident.photoKeys.map(async (photoKey) => {
          const bytes = await agency.coordinator.callApi('getIncidentPhoto', {
            params: { id: incident.id, photoKey },
          });
          const { width, height, exif } = await sharp(bytes).metadata();
          return { width, height, exif };
        }),
      );
      expect(photos).toEqual([
        { width: 1536, height: 2048 },
        { width: 640, height: 480 },
      ]);

      const coordinator = await openApp({ user: agency.coordinator });
      await openTab(coordinator.page, 'Review');
      await expectText(coordinator.page, 'Fall: Walter Osei');
      await expect(coordinator.page.locator('img[src^="data:image/jpeg"]')).toHaveCount(2);
      await pressButton(coordinator.page, 'Mark reviewed');
      await pressButton(coordinator.page, 'Confirm');
      await expectText(coordinator.page, 'No incidents to review.');
    },
  );
}

visitTest(
  'check 7: a sixth photo is blocked, and the draft survives a restart',
  async ({ phone: { page, restartApp } }) => {
    await pressButton(page, 'Incident');
    await fillIncident(page);
    await attachPhotos(page, 'Choose photos', Array(5).fill(await createPhotoFile()));
    await expectText(page, 'Photos (5 of 5)');
    await pressButton(page, 'Choose photos');
    await expectText(page, 'You can attach up to 5 photos.');

    await restartApp();
    await pressButton(page, /Walter Osei/);
    await pressButton(page, /Incident report draft/);
    await expect(getInput(page, 'What happened')).toHaveValue(/^Slipped/);
    await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveCount(5);
  },
);

visitTest(
  'check 10: a trip cannot end before it starts',
  async ({ agency, server, phone: { page } }) => {
    const now = server.getCurrentTime();
    await pressButton(page, 'Trip');
    await fillDateTime(page, 'End', now - 2 * HOUR_MS, agency.timezone);
    await expectText(page, 'The end time must be after the start time.');
    await expect(getButton(page, 'Save trip')).toBeDisabled();

    await fillDateTime(page, 'End', now, agency.timezone);
    await getInput(page, 'From').fill('Home');
    await getInput(page, 'To').fill('Pharmacy');
    await chooseOption(page, 'Odometer');
    await getInput(page, 'Odometer at start').fill('45,210');
    await getInput(page, 'Odometer at end').fill(' 45222.5 ');
    await pressButton(page, 'Save trip');
    await pressButton(page, 'Done');
    await expect(getButton(page, /Home to Pharmacy/)).toContainText('Sent');
    const { items } = await agency.coordinator.callApi('listTrips', { query: {} });
    expect(items).toMatchObject([{ miles: 12.5, clientId: agency.client.id }]);
  },
);

visitTest(
  'denied permissions hide dictation and the camera, and a draft can be deleted',
  async ({ phone: { page, controls } }) => {
    await controls.updateSettings({ microphoneAllowed: false, cameraAllowed: false });
    await pressButton(page, 'Add note');
    await expectText(page, 'To dictate, allow the microphone');
    await expect(getButton(page, 'Dictate')).toBeHidden();
    await getInput(page, 'Note').fill('Half a thought');
    await pressButton(page, 'Delete draft');
    await pressButton(page, 'Yes, delete it');
    await expect(getButton(page, 'Add note')).toBeVisible();
    await expect(getButton(page, /Note draft/)).toBeHidden();

    await pressButton(page, 'Incident');
    await expectText(page, 'To take a photo, allow the camera');
    await expect(getButton(page, 'Take photo')).toBeHidden();
    await expect(getButton(page, 'Choose photos')).toBeVisible();
  },
);
