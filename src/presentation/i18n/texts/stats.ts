export const stats = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  thisMonth: 'This month',
  tiles: { count: 'Cooks', total: 'Total time', average: 'Average', longest: 'Longest' },
  proteins: 'Most-cooked proteins',
  noProteins: 'Add proteins to your cooks to see what you grill most.',
  yearByMonth: (year: number) => `${year} by month`,
  grillTimes: 'Time per grill',
  empty: {
    title: 'No completed cooks this month',
    message: 'Finish a cook, and its hours add up here.',
    pastMessage: 'The grill had the month off.',
    action: 'Log a cook',
  },
};
