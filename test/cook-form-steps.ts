import { act, screen } from '@testing-library/react-native';

import { getCookUrl } from '@domain/links/link';

import { buildGrill } from './builders';
import {
  chooseRadio,
  fillField,
  pickOption,
  pressButton,
  readStoredRecords,
  renderApp,
  user,
} from './render-app';

/** Takes the options of `renderApp`. The logbook has one grill unless `records.grills` is given. */
export function renderAppWithGrill({ records = {}, settings = {}, ...options } = {}) {
  return renderApp({
    ...options,
    records: { grills: [buildGrill()], ...records },
    settings: { remindersOffered: true, ...settings },
  });
}

export async function openNewCookForm(options) {
  const services = await renderAppWithGrill(options);
  await pressButton('New cook');
  return services;
}

export async function openCookDetail(services, cook) {
  await act(async () => services.linkSource.openUrl(getCookUrl(cook.id)));
}

export async function pressEdit() {
  await pressButton('More actions');
  // The header of a cook that is not in progress also has an Edit button, before the menu's.
  await user.press((await screen.findAllByRole('button', { name: 'Edit' })).at(-1));
}

export async function openEditCookForm(cook, { records = {}, ...options } = {}) {
  const cooks = [cook, ...(records.cooks ?? [])];
  const services = await renderAppWithGrill({ ...options, records: { ...records, cooks } });
  await openCookDetail(services, cook);
  await pressEdit();
  return services;
}

export async function fillRequiredFields(statusLabel = 'Completed') {
  await fillField('Title', 'Beef ribs');
  await pickOption('Grill', 'Backyard kettle');
  await chooseRadio(statusLabel);
}

export async function addPhoto(sourceLabel = 'Library') {
  await pressButton('Add photo');
  await pressButton(sourceLabel);
}

export async function readStoredCooks(services) {
  return (await readStoredRecords(services)).cooks;
}

/** Presses Save and returns the stored cooks. */
export async function saveCookForm(services) {
  await pressButton('Save');
  return readStoredCooks(services);
}

/** Returns the text that a picker or a date field shows. */
export function getSelectedText(label) {
  return screen.getByRole('button', { name: label }).props.accessibilityValue.text;
}
