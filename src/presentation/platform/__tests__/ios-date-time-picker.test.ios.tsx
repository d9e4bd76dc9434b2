import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDateTimePicker } from '../ios-date-time-picker';

const VALUE = new Date('2027-07-14T16:00:00.000Z');
const LATER_VALUE = new Date('2027-07-15T09:30:00.000Z');

/** Returns the library's native view and the adapter's callbacks. */
async function renderPicker(mode = 'datetime') {
  const callbacks = { onChange: jest.fn(), onConfirm: jest.fn() };
  await render(<IosDateTimePicker mode={mode} value={VALUE} {...callbacks} />);
  return { nativeView: screen.root, ...callbacks };
}

function selectDate(nativeView, date) {
  return fireEvent(nativeView, 'change', { nativeEvent: { timestamp: date.getTime() } });
}

test.each(['date', 'datetime'])('the %s mode shows wheels at value', async (mode) => {
  const { nativeView } = await renderPicker(mode);

  expect(nativeView.props).toMatchObject({ mode, displayIOS: 'spinner', date: VALUE.getTime() });
});

test('turning a wheel reports the new date', async () => {
  const { nativeView, onChange } = await renderPicker();

  await selectDate(nativeView, LATER_VALUE);

  expect(onChange.mock.calls).toEqual([[LATER_VALUE]]);
});

test('turning a wheel does not confirm the date', async () => {
  const { nativeView, onConfirm } = await renderPicker();

  await selectDate(nativeView, LATER_VALUE);

  expect(onConfirm).not.toHaveBeenCalled();
});
