export const FAKE_NOTIFICATION_TEXTS = {
  channelNames: { eve: 'Reminders', morning: 'Reminders', idea: 'Ideas', timer: 'Timers' },
  getReminderText: (kind, title, plannedAt) => ({ title: `${kind} ${title}`, body: plannedAt }),
  getTimerText: (title) => ({ title: `timer ${title}`, body: '' }),
};
