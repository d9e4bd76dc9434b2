import type { DestinationKind } from '@domain/sync/cloud-ports';
import type { SyncProblem } from '@domain/sync/sync-error';

import { formatCount } from '../format-count';

interface Warning {
  title: string;
  message: string;
}

const generalWarnings: Record<SyncProblem, Warning> = {
  folder_missing: {
    title: "Can't open your sync folder",
    message: 'It was moved or deleted, or its drive app is signed out. Choose the folder again.',
  },
  full: {
    title: 'Your sync folder is full',
    message: 'Free up space in your drive. Until then, changes stay safe on this phone.',
  },
  newer_format: {
    title: 'Update Emberlog',
    message: 'Another phone has a newer version. Update this one to get its changes.',
  },
  offline: {
    title: "You're offline",
    message: "Your changes are safe on this phone. They'll sync once you're back online.",
  },
  signed_out: {
    title: "You're signed out of iCloud",
    message:
      "Sign in under your iPhone's Settings and turn on iCloud Drive for Emberlog. Your logbook is safe on this phone.",
  },
  storage_failed: {
    title: "Couldn't save on this phone",
    message: 'Free up some space, then try again. Nothing was lost.',
  },
  timeout: {
    title: 'Sync is taking too long',
    message: "Check your connection. Nothing was lost, and we'll keep trying.",
  },
  unknown: {
    title: "Sync didn't finish",
    message: 'Check your connection and try again. Nothing was lost.',
  },
};

const backupFailedWarning: Warning = {
  title: "Couldn't prepare the backup",
  message: "Free up some space on this phone. Nothing was lost, and we'll keep trying.",
};

const warnings: Record<DestinationKind, Record<SyncProblem, Warning>> = {
  icloud: {
    ...generalWarnings,
    full: {
      title: 'Your iCloud storage is full',
      message: 'Free up space in iCloud. Until then, changes stay safe on this phone.',
    },
  },
  folder: {
    ...generalWarnings,
    offline: {
      title: "Your drive app can't connect",
      message: 'Check your connection and open the drive app. Your changes are safe on this phone.',
    },
  },
  device_backup: {
    ...generalWarnings,
    full: {
      title: 'Too big for Android backup',
      message:
        'Android holds 25 MB for an app. Use a sync folder or Export to keep newer cooks safe.',
    },
    newer_format: {
      title: 'Update Emberlog',
      message: 'A newer version made your backup. Update the app to bring it back.',
    },
    timeout: backupFailedWarning,
    unknown: backupFailedWarning,
  },
};

export const sync = {
  syncNow: 'Sync now',
  status: {
    syncing: 'Syncing…',
    transferring: 'Still sending your changes…',
    never: 'Not synced yet',
    synced: (when: string) => `Synced ${when}`,
    lastSynced: (when: string) => `Last synced ${when}`,
    justNow: 'just now',
    minutesAgo: (count: number) => `${formatCount(count, 'minute')} ago`,
    hoursAgo: (count: number) => `${formatCount(count, 'hour')} ago`,
  },
  icloud: {
    title: 'iCloud sync',
    details:
      'Your cooks, grills, recipes and photos go to your own iCloud, and to every iPhone and iPad on your Apple Account. Settings stay on this phone.',
  },
  backup: {
    title: 'Android backup',
    summary: 'Restores your logbook on a new install, without photos',
    details:
      "If backup is on in your phone's settings, Android saves your cooks, grills and recipes about once a day and brings them back on a new install. It can't hold photos or keep two phones in step. A sync folder does both.",
  },
  folder: {
    choose: 'Choose a sync folder',
    chooseSummary: 'For photos and a second phone',
    chooseDetails:
      'Make an empty folder in your cloud drive and pick the same one on each Android phone. Emberlog keeps your logbook and photos there, and your drive app carries them across. Not every drive app offers its folders.',
    chooseConfirm: 'Choose folder',
    chooseAgain: 'Choose again',
    title: (name: string) => `Sync folder: ${name}`,
    details:
      'Your cooks, grills, recipes and photos are kept in this folder. They reach your other phones when your drive app syncs it.',
    change: 'Choose another folder',
    disconnect: 'Stop using this folder',
    disconnected: 'Folder sync is off. Nothing was deleted.',
    failed: "Couldn't change the folder. Try again.",
  },
  warnings,
};
