import { act, screen } from '@testing-library/react-native';

import { deleteCook } from '@application/cooks/cook-operations';
import { createFailure, createSuccess } from '@domain/result';
import { buildCook, createTestId } from '@test/builders';
import {
  addPhoto,
  fillRequiredFields,
  getSelectedText,
  openCookDetail,
  openEditCookForm,
  openNewCookForm,
  readStoredCooks,
  renderAppWithGrill,
  saveCookForm,
} from '@test/cook-form-steps';
import { fillField, launchApp, pressButton } from '@test/render-app';
import { launchApplication } from '@test/test-services';

async function discardForm() {
  await pressButton('Close');
  await pressButton('Discard');
}

/** Opens the camera and kills the app behind it. Android delivers the photo at the next launch. */
async function relaunchBehindCamera(services) {
  services.photoPicker.nextResult = new Promise(() => undefined);
  await addPhoto('Camera');
  services.photoPicker.pendingUris = ['file:///camera.jpg'];
  await launchApp(services);
}

describe('drafts', () => {
  test('a draft survives the app being killed', async () => {
    const services = await openNewCookForm();
    await fillRequiredFields();
    await addPhoto();

    await launchApp(services);

    expect(await screen.findByText('Picked up where you left off')).toBeOnTheScreen();
    expect(await saveCookForm(services)).toMatchObject([
      { title: 'Beef ribs', status: 'completed', photoIds: [...services.photoStore.files.keys()] },
    ]);
  });

  test('a grill form above the cook form survives too', async () => {
    const services = await openNewCookForm();
    await fillField('Title', 'Beef ribs');
    await pressButton('Grill');
    await pressButton('Add grill');
    await fillField('Name', 'Big red');

    await launchApp(services);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Big red');
    await pressButton('Save');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Beef ribs');
    expect(getSelectedText('Grill')).toBe('Choose a grill');
  });

  test.each([
    ['saved', () => pressButton('Save')],
    ['discarded', discardForm],
  ])('a %s form does not reopen', async (_, leaveForm) => {
    const services = await openNewCookForm();
    await fillRequiredFields();
    await leaveForm();

    await launchApp(services);

    expect(await screen.findByRole('button', { name: 'New cook' })).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the input', async () => {
    await openNewCookForm();
    await fillField('Title', 'Beef ribs');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Beef ribs');
  });

  test('a restored form whose changes were undone closes without a question', async () => {
    const services = await openNewCookForm();
    await fillField('Title', 'Beef ribs');
    await launchApp(services);

    await fillField('Title', '');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'New cook' })).toBeOnTheScreen();
  });

  test('the draft of a deleted cook shows not-found', async () => {
    const cook = buildCook();
    const services = await openEditCookForm(cook);
    await fillField('Notes', 'Windy');
    await screen.unmount();
    await deleteCook(await launchApplication(services), cook.id);

    await launchApp(services);

    expect(await screen.findByText("This cook isn't here")).toBeOnTheScreen();
  });
});

describe('photos', () => {
  const photoIds = [createTestId(), createTestId()];

  test('"Make first" reorders the photos', async () => {
    const services = await openEditCookForm(buildCook({ photoIds }));

    await pressButton('Photo 2 of 2');
    await pressButton('Make first');

    expect(await saveCookForm(services)).toMatchObject([{ photoIds: [photoIds[1], photoIds[0]] }]);
  });

  test('saving deletes the file of a removed photo', async () => {
    const services = await openEditCookForm(buildCook({ photoIds }));
    await pressButton('Photo 1 of 2');
    await pressButton('Remove');

    await pressButton('Save');

    expect(await services.photoStore.listPhotoIds()).toEqual([photoIds[1]]);
  });

  test('discarding keeps the saved files and deletes the new ones', async () => {
    const services = await openEditCookForm(buildCook({ photoIds }));
    await pressButton('Photo 1 of 2');
    await pressButton('Remove');
    await addPhoto();

    await discardForm();

    expect(await services.photoStore.listPhotoIds()).toEqual(photoIds);
  });

  test('removing a new photo deletes its file at once', async () => {
    const services = await openNewCookForm();
    await addPhoto();

    await pressButton('Photo 1 of 1');
    await pressButton('Remove');

    expect(services.photoStore.files.size).toBe(0);
  });

  test('a photo removed while another is loading stays removed', async () => {
    const services = await openEditCookForm(buildCook({ photoIds }));
    let resolvePick;
    services.photoPicker.nextResult = new Promise((resolve) => (resolvePick = resolve));
    await addPhoto();

    await pressButton('Photo 1 of 2');
    await pressButton('Remove');
    await act(async () => resolvePick(createSuccess(['file:///slow.jpg'])));

    expect(await saveCookForm(services)).toMatchObject([
      { photoIds: [photoIds[1], expect.any(String)] },
    ]);
  });

  test('a photo that finishes loading after the form closed leaves no file', async () => {
    const services = await openNewCookForm();
    let resolvePick;
    services.photoPicker.nextResult = new Promise((resolve) => (resolvePick = resolve));
    await addPhoto();

    await pressButton('Close');
    await act(async () => resolvePick(createSuccess(['file:///slow.jpg'])));

    expect(services.photoStore.files.size).toBe(0);
  });

  test('denied camera access offers "Open Settings" and leaves the form usable', async () => {
    const services = await openNewCookForm();
    services.photoPicker.nextResult = createFailure('permission_denied');

    await addPhoto('Camera');
    await pressButton('Open Settings');

    expect(services.appShell.systemSettingsOpenCount).toBe(1);
    await fillRequiredFields();
    expect(await saveCookForm(services)).toHaveLength(1);
  });

  test('a photo that cannot be written shows an error', async () => {
    const services = await openNewCookForm();
    services.photoStore.remainingWriteCount = 0;

    await addPhoto();

    expect(screen.getByText(/Couldn't add that photo/)).toBeOnTheScreen();
  });

  test('a photo taken while Android killed the app returns to its untouched form', async () => {
    const services = await openNewCookForm();

    await relaunchBehindCamera(services);

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('a photo taken from a detail screen while Android killed the app goes to that cook', async () => {
    const cook = buildCook();
    const currentCook = buildCook({ status: 'in_progress' });
    const services = await renderAppWithGrill({ records: { cooks: [cook, currentCook] } });
    await openCookDetail(services, cook);
    await pressButton('More actions');

    await relaunchBehindCamera(services);

    const cooksWithPhotos = (await readStoredCooks(services)).filter(
      (storedCook) => storedCook.photoIds.length > 0,
    );
    expect(cooksWithPhotos).toMatchObject([{ id: cook.id }]);
  });
});
