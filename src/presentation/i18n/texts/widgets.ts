export const widgets = {
  nowCooking: 'Now cooking',
  nextCook: 'Next cook',
  meat: 'Meat',
  target: 'Target',
  noCook: { title: 'No cook planned', detail: 'Tap to plan one' },
  moreCooks: { title: 'More cooks ahead', detail: 'Tap to see them' },
  thisMonth: 'This month',
  getCookCountLabel: (cookCount: number): string => (cookCount === 1 ? 'cook' : 'cooks'),
  grillTime: 'on the grill',
};
