export const reminders = {
  cookReminders: { title: 'Cook reminders', subtitle: 'Evening before and that morning' },
  seasonalIdeas: { title: 'Seasonal ideas', subtitle: 'Tuesdays and Saturdays' },
  allowInSettings: 'Allow notifications in system settings',
  cannotNotify: "Until then, Emberlog can't nudge you.",
  schedulingFailed: {
    title: "Couldn't set your notifications",
    message: 'Emberlog tries again the next time you open it.',
  },
  offer: {
    title: 'Want a reminder?',
    message: 'Get a nudge the evening before and the morning of every cook you plan.',
    confirm: 'Turn on reminders',
    cancel: 'Not now',
    enabled: 'Cook reminders are on',
  },
  timer: {
    title: 'Remind me',
    startPreset: (minutes: number) => `Remind me in ${minutes} minutes`,
    other: 'Other',
    startOther: 'Remind me at another time',
    minutes: 'Minutes from now',
    minutesRequired: 'Enter the minutes',
    start: 'Set reminder',
    dueAt: (time: string) => `Reminder at ${time}`,
    cancel: 'Cancel reminder',
    due: 'Time to check',
    dismiss: 'Dismiss reminder',
    badge: { remaining: (duration: string) => `In ${duration}`, due: 'Check now' },
    exactAlarms: {
      title: 'This reminder may arrive late',
      message: 'Allow alarms and reminders so that it rings on time.',
    },
  },
  idea: {
    tag: 'Seasonal idea',
    plan: 'Plan a cook',
    more: (month: string) => `More for ${month}`,
    notFound: {
      title: 'Idea not found',
      message: "This one is off the menu. There's a new idea every Tuesday and Saturday.",
    },
  },
  notifications: {
    eve: {
      title: (title: string) => `Tomorrow: ${title}`,
      body: (time: string) => `Planned for ${time}. Check your fuel and get the prep done tonight.`,
    },
    morning: {
      title: (title: string) => `Today: ${title}`,
      body: (time: string) => `Planned for ${time}. Have a great cook.`,
    },
    timer: {
      title: 'Time to check',
      body: (title: string) => `${title} is ready for a look.`,
    },
    channelNames: {
      eve: 'Cook reminders',
      morning: 'Cook reminders',
      idea: 'Seasonal ideas',
      timer: 'Remind me',
    },
  },
};
