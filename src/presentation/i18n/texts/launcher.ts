export const launcher = {
  quickActions: {
    currentCook: 'Now cooking',
    newCook: 'New cook',
    newRecipe: 'New recipe',
    stats: 'Stats',
  },
  appIcon: 'App icon',
  iconNames: {
    ember: 'Ember',
    charcoal: 'Charcoal',
    smoke: 'Smoke',
    sage: 'Sage',
    sunset: 'Sunset',
    paper: 'Paper',
    midnight: 'Midnight',
    pride: 'Pride',
    italy: 'Italy',
    usa: 'USA',
  },
  iconRestart: {
    title: 'Change the icon?',
    message: 'Android may close Emberlog to swap it. Your cooks and timers carry on.',
    confirmLabel: 'Change icon',
  },
  iconChangeFailed: "Couldn't change the icon. Try again.",
};
