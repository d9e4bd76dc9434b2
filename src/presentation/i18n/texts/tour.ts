export const tour = {
  skip: 'Skip',
  next: 'Next',
  progress: (pageNumber: number, pageCount: number) => `Page ${pageNumber} of ${pageCount}`,
  pages: {
    cooks: {
      tag: 'Cooks',
      title: 'Remember every cook',
      message:
        'Times, temperatures and photos, so your next brisket starts where the last one ended.',
    },
    grills: {
      tag: 'Grills',
      title: 'Line up your grills',
      message:
        'Kettle, kamado or offset: keep them all, and see which one earns its spot on the patio.',
    },
    recipes: {
      tag: 'Recipes',
      title: 'Keep the keepers',
      message: 'Save the rubs and methods worth repeating, and scale them for whoever turns up.',
    },
    widgets: {
      tag: 'Widgets',
      title: 'Check it at a glance',
      message: 'Put the running timer on your home screen, and keep your hands on the tongs.',
    },
  },
  examples: {
    liveCook: 'Pulled pork for Sunday',
    completedCook: 'Texas brisket',
    plannedCook: 'Beer-can chicken',
    plannedDay: 'Tomorrow',
    nextCook: 'Next cook',
    offset: 'The offset',
    kamado: 'Big red',
    kettle: 'Backyard kettle',
    recipe: 'Sticky jerk wings',
    recipeFigures: { prep: 'Prep', cook: 'Cook', core: 'Core' },
    thisMonth: 'This month',
    cooks: 'cooks',
    onTheGrill: 'on the grill',
  },
};
