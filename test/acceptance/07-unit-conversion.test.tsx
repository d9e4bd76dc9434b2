import { screen } from '@testing-library/react-native';

import {
  fillRequiredFields,
  openCookDetail,
  openNewCookForm,
  saveCookForm,
} from '@test/cook-form-steps';
import { fillField } from '@test/render-app';

test('Unit conversion: a target of 225 °F is stored as 107.2 °C and displays as 225 °F', async () => {
  const services = await openNewCookForm({ settings: { unit: 'F' } });
  await fillRequiredFields();
  await fillField('Target', '225');

  const [cook] = await saveCookForm(services);
  await openCookDetail(services, cook);

  expect(cook.targetTempC).toBe(107.2);
  expect(await screen.findByText('225 °F')).toBeOnTheScreen();
});
