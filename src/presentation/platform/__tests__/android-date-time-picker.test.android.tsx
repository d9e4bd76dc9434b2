import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { ApplicationContext } from '@presentation/hooks/use-application';
import { FormattersContext } from '@presentation/hooks/use-formatters';
import { createFormatters } from '@presentation/i18n/formatters';
import { createTestServices, launchApplication } from '@test/test-services';

import { AndroidDateTimePicker } from '../android-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => false) },
}));

const SUMMER_NOON = '2027-07-14T12:00-04:00';

const onChange = jest.fn();
const onConfirm = jest.fn();

async function renderPicker({ mode = 'datetime', value = SUMMER_NOON, uses24HourClock = false }) {
  const services = await createTestServices();
  const locale = { ...services.localeProvider.getLocale(), uses24HourClock };
  services.localeProvider.getLocale = () => locale;
  await render(
    <ApplicationContext value={await launchApplication(services)}>
      <FormattersContext value={createFormatters(locale, 'F')}>
        <AndroidDateTimePicker
          mode={mode}
          value={new Date(value)}
          onChange={onChange}
          onConfirm={onConfirm}
        />
      </FormattersContext>
    </ApplicationContext>,
  );
}

const listOpenedModes = () => DateTimePickerAndroid.open.mock.calls.map(([{ mode }]) => mode);
const getLastDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

function confirmDialog(dateText) {
  return act(async () => getLastDialog().onValueChange({}, new Date(dateText)));
}

beforeEach(() => jest.clearAllMocks());

test('the date dialog opens at once, at value', async () => {
  await renderPicker({});

  expect(getLastDialog()).toMatchObject({ mode: 'date', value: new Date(SUMMER_NOON) });
});

test('mode "date" confirms without a time dialog', async () => {
  await renderPicker({ mode: 'date' });

  await confirmDialog('2027-07-20T12:00');

  expect(onConfirm.mock.calls).toEqual([[new Date('2027-07-20T12:00')]]);
  expect(listOpenedModes()).toEqual(['date']);
});

test('mode "datetime" opens the time dialog on the picked day', async () => {
  await renderPicker({});

  await confirmDialog('2027-07-20T12:00');

  expect(getLastDialog()).toMatchObject({ mode: 'time', value: new Date('2027-07-20T12:00') });
});

test('the picked day is reported but not confirmed before a time is picked', async () => {
  await renderPicker({});

  await confirmDialog('2027-07-20T12:00');

  expect(onChange.mock.calls).toEqual([[new Date('2027-07-20T12:00')]]);
  expect(onConfirm).not.toHaveBeenCalled();
});

test.each([true, false])('the time dialog follows uses24HourClock %s', async (uses24HourClock) => {
  await renderPicker({ uses24HourClock });

  await confirmDialog(SUMMER_NOON);

  expect(getLastDialog().is24Hour).toBe(uses24HourClock);
});

test('a day with another UTC offset keeps the picked local time', async () => {
  await renderPicker({});

  await confirmDialog('2027-12-24T12:00-05:00');
  await confirmDialog('2027-12-24T18:30-05:00');

  expect(onConfirm.mock.calls).toEqual([[new Date('2027-12-24T18:30-05:00')]]);
});

test.each(['-04:00', '-05:00'])('a time in the repeated hour keeps offset %s', async (offset) => {
  await renderPicker({ value: `2027-11-07T01:30${offset}` });

  await confirmDialog('2027-11-07T01:30-05:00');
  await confirmDialog('2027-11-07T01:20-05:00');

  expect(onConfirm.mock.calls).toEqual([[new Date(`2027-11-07T01:20${offset}`)]]);
});

test('the button opens the date dialog again', async () => {
  await renderPicker({});

  await userEvent.press(screen.getByRole('button'));

  expect(listOpenedModes()).toEqual(['date', 'date']);
});

test('unmounting dismisses both dialogs', async () => {
  await renderPicker({});

  await screen.unmount();

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date'], ['time']]);
});
