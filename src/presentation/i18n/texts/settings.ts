export const settings = {
  temperature: 'Temperature',
  yourData: 'Your data',
  replayTour: 'Replay tour',
  about: {
    row: 'About',
    title: 'About Emberlog',
    version: (version: string) => `Version ${version}`,
    promise:
      'Your logbook stays on your phone and in your own private cloud. No account, no ads, no tracking, and no server of ours.',
  },
};
