import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCook, buildGrill, createTestId } from '../builders';
import { chooseRadio, pressButton, renderApp } from '../render-app';

async function openComposer(cookFields = {}, records = {}) {
  const services = await renderApp({
    records: { grills: [buildGrill()], cooks: [buildCook(cookFields)], ...records },
  });
  await pressButton(/^Texas brisket/);
  await pressButton('Share card');
  return services;
}

function getPreviewSummary() {
  return screen.getByLabelText(/^Card preview/).props['aria-label'].replaceAll('\u00A0', ' ');
}

function getShareButton() {
  return screen.getByRole('button', { name: 'Share' });
}

test('Share card: Story and Sunset offer a 1080×1920 PNG in the share sheet', async () => {
  const { fileSharer, cardCapture } = await openComposer();

  await chooseRadio('Story');
  await chooseRadio('Sunset');
  await pressButton('Share');

  const [file] = fileSharer.sharedFiles;
  expect(file).toMatchObject({ fileName: 'texas-brisket-sunset-story.png', mimeType: 'image/png' });
  expect(cardCapture.imageSizes.get(file.uri)).toEqual({ width: 1080, height: 1920 });
});

test('Feed offers a 1080×1350 PNG', async () => {
  const { fileSharer, cardCapture } = await openComposer();

  await chooseRadio('Feed');
  await pressButton('Share');

  const [{ uri }] = fileSharer.sharedFiles;
  expect(cardCapture.imageSizes.get(uri)).toEqual({ width: 1080, height: 1350 });
});

test('a cook that is deleted while its composer is open leaves nothing to share', async () => {
  const id = createTestId();
  const { linkSource } = await openComposer({ id });
  await act(async () => linkSource.openUrl(`emberlog://cooks/${id}`));

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Nothing to share' })).toBeOnTheScreen();
});

describe('the preview', () => {
  test('shows the title, proteins, grill, duration and reached temperature', async () => {
    await openComposer({ proteins: ['beef', 'pork'], reachedTempC: 95 });

    expect(getPreviewSummary()).toBe(
      'Card preview: Texas brisket, Beef · Pork, Backyard kettle · Jul 13, 2027, Time 1 h 0 min, Reached 203 °F',
    );
  });

  test('leaves out a deleted grill and every empty value', async () => {
    await openComposer({ startAt: null }, { grills: [] });

    expect(getPreviewSummary()).toBe('Card preview: Texas brisket, Jul 13, 2027');
  });
});

describe('the photo', () => {
  test('disables Share until it has loaded', async () => {
    await openComposer({ photoIds: [createTestId()] });
    expect(getShareButton()).toBeDisabled();

    await fireEvent(screen.getByTestId('card-photo'), 'load', { nativeEvent: {} });

    expect(getShareButton()).toBeEnabled();
  });

  test('is replaced by the drawn cover when it cannot be decoded', async () => {
    await openComposer({ photoIds: [createTestId()] });

    await fireEvent(screen.getByTestId('card-photo'), 'error', { nativeEvent: {} });

    expect(screen.queryByTestId('card-photo')).not.toBeOnTheScreen();
    expect(getShareButton()).toBeEnabled();
  });

  test('does not block Share when its file is missing', async () => {
    await openComposer({ photoIds: [createTestId()] }, { photos: [] });

    expect(getShareButton()).toBeEnabled();
  });
});

describe('during a capture', () => {
  async function startCapture() {
    const { cardCapture } = await openComposer();
    cardCapture.captureView = () => new Promise(() => undefined);
    await pressButton('Share');
  }

  test('the button shows progress', async () => {
    await startCapture();

    expect(screen.getByRole('button', { name: 'Making your card…' })).toBeBusy();
  });

  test('the format cannot change', async () => {
    await startCapture();

    await chooseRadio('Feed');

    expect(screen.getByRole('radio', { name: 'Story' })).toBeChecked();
  });
});

test.each([
  ['cardCapture', /Couldn't make the card/],
  ['fileSharer', /Couldn't open sharing/],
])('a failure of %s shows an error and allows a retry', async (serviceName, expectedMessage) => {
  const services = await openComposer();
  services[serviceName].isFailing = true;

  await pressButton('Share');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getShareButton()).toBeEnabled();
});
