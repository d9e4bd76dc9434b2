import { captureStates } from './capture';
import { chooseRadio, getButton, getField, openTab } from '../e2e/preview';

captureStates('grills', 'dataset=sample', async (page, capture) => {
  await openTab(page, 'Grills');
  await capture('grills');
  await getButton(page, /^Big red/).tap();
  await capture('grill-form-edit');
  await getButton(page, 'Purchase date').tap();
  await capture('grill-form-date');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Delete grill').tap();
  await capture('grill-delete-blocked');
  await getButton(page, 'Reassign cooks').tap();
  await capture('grill-reassign-target');
  await getButton(page, 'The offset').tap();
  await capture('grill-reassign-confirm');
  await getButton(page, 'Move cooks').tap();
  await capture('grill-delete');
});

captureStates('new grill', 'dataset=sample&storage=full', async (page, capture) => {
  await openTab(page, 'Grills');
  await getButton(page, 'New grill').tap();
  await getField(page, 'Burners').fill('2.5');
  await getButton(page, 'Save').tap();
  await capture('grill-form-errors');
  await getButton(page, 'Brand').tap();
  await capture('grill-form-brands');
  await page.getByRole('searchbox').fill('zzz');
  await capture('grill-form-brands-no-match');
  await chooseRadio(page, 'Other');
  await getButton(page, 'Fuel').tap();
  await capture('grill-form-fuels');
  await chooseRadio(page, 'Wood');
  await getField(page, 'Burners').fill('');
  await getField(page, 'Name').fill('Ugly drum');
  await getButton(page, 'Save').tap();
  await capture('grill-form-save-failed');
  await getButton(page, 'Close').tap();
  await capture('grill-form-discard');
});
