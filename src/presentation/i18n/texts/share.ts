import type { ShareCardError } from '@application/share/share-card';
import type { CardFormat, CardTemplate } from '@domain/share/card-design';

export const share = {
  title: 'Share card',
  format: 'Format',
  formats: { story: 'Story', feed: 'Feed' } satisfies Record<CardFormat, string>,
  template: 'Template',
  templates: {
    ember: 'Ember',
    charcoal: 'Charcoal',
    smoke: 'Smoke',
    sage: 'Sage',
    sunset: 'Sunset',
  } satisfies Record<CardTemplate, string>,
  preview: (summary: string) => `Card preview: ${summary}`,
  figures: { duration: 'Time', reached: 'Reached' },
  action: 'Share',
  busy: 'Making your card…',
  errors: {
    capture_failed: "Couldn't make the card. Free up some space and try again.",
    share_failed: "Couldn't open sharing. Try again.",
  } satisfies Record<ShareCardError, string>,
  unavailable: {
    title: 'Nothing to share',
    message: 'Cards are for completed cooks. This one was reopened or deleted.',
  },
};
