import { render, screen, userEvent } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createShardedLogbookRepository } from '@infrastructure/storage/sharded-logbook-repository';
import { App } from '@presentation/app/app';

import { createTestServices, launchApplication } from './test-services';

const DATE_PICKER_LABEL = 'Date picker';

const FAKE_COMPONENTS = {
  DateTimePicker: ({ onChange }) => (
    <TextInput aria-label={DATE_PICKER_LABEL} onChangeText={(text) => onChange(new Date(text))} />
  ),
  Pager: ({ pageIndex, children }) => <View>{children[pageIndex]}</View>,
  SafeAreaProvider,
};

export const user = userEvent.setup();

/** Launches the whole app on a phone's `services`. Call it again to relaunch after a kill. */
export async function launchApp(services) {
  if (!screen.isDetached) await screen.unmount();
  const { keyValueStore, idGenerator } = services;
  const logbookRepository = createShardedLogbookRepository(keyValueStore, idGenerator);
  await render(<App services={{ components: FAKE_COMPONENTS, ...services, logbookRepository }} />);
}

/** Launches the whole app with the options of `createTestServices`, and returns its fakes. */
export async function renderApp(options) {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}

/** Returns the live records that a fresh launch would read from storage. */
export async function readStoredRecords(services) {
  const { logbookRepository } = (await launchApplication(services)).services;
  const records = await logbookRepository.loadAllRecords();
  return Object.fromEntries(
    Object.entries(records).map(([type, list]) => [type, list.filter((record) => !record.deleted)]),
  );
}

/** `name` is the whole accessible name, or a regular expression. */
export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function chooseRadio(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name) {
  await user.press(await screen.findByRole('tab', { name }));
}

/** Replaces the text of the field whose label is `label`. */
export async function fillField(label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function pickOption(fieldLabel, optionLabel) {
  await pressButton(fieldLabel);
  await chooseRadio(optionLabel);
}

/** `dateText` is anything that `new Date` reads: "2027-07-15T13:00" is local time. */
export async function pickDate(fieldLabel, dateText) {
  await pressButton(fieldLabel);
  await fillField(DATE_PICKER_LABEL, dateText);
  await pressButton('Done');
}
