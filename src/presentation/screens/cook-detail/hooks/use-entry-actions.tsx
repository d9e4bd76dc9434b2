import {
  addEntry,
  deleteEntry,
  type EntryFields,
  type EntryResult,
  updateEntry,
} from '@application/timeline/timeline-operations';
import type { Cook } from '@domain/cooks/cook';
import {
  ENTRY_KINDS,
  type EntryKind,
  MAX_ENTRIES_PER_COOK,
  type TimelineEntry,
} from '@domain/timeline/timeline-entry';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';

import { ENTRY_ICONS } from '../components/timeline/entry-display';
import { EntryForm } from '../components/timeline/entry-form';

interface EntryActions {
  /** Logs an event at the current time, with a toast that offers to undo it. */
  logEvent: (kind: EntryKind) => Promise<void>;
  openNewEntry: (kind: EntryKind) => Promise<void>;
  /** Asks for the kind, then opens its form. */
  chooseNewEntry: () => Promise<void>;
  openEntry: (entry: TimelineEntry) => Promise<void>;
}

const { timeline, entryForm } = texts.cookDetail;

const ERROR_MESSAGES = {
  write_failed: texts.common.saveFailed,
  cook_missing: timeline.cookDeleted,
  limit_reached: timeline.limit(MAX_ENTRIES_PER_COOK),
};

export function useEntryActions(cook: Cook): EntryActions {
  const application = useApplication();
  const { chooseOption, openSheet, showToast } = useOverlays();

  /** Resolves to the stored version, or to `null` after showing the error. */
  async function checkEntryWrite(write: Promise<EntryResult>): Promise<TimelineEntry | null> {
    const result = await write;
    if (result.ok) return result.value;
    showToast({ message: ERROR_MESSAGES[result.error], tone: 'error' });
    return null;
  }

  function showUndoToast(message: string, undoWrite: () => Promise<EntryResult>): void {
    const onPress = (): unknown => checkEntryWrite(undoWrite());
    showToast({ message, action: { label: texts.cooks.undo, onPress } });
  }

  async function logEntry(fields: Parameters<typeof addEntry>[2]): Promise<boolean> {
    const entry = await checkEntryWrite(addEntry(application, cook.id, fields));
    if (entry === null) return false;
    application.services.haptics.playSelection();
    const message = timeline.logged(timeline.kinds[entry.kind]);
    showUndoToast(message, () => deleteEntry(application, entry));
    return true;
  }

  async function saveEntry(entry: TimelineEntry, changes: Partial<EntryFields>): Promise<boolean> {
    return (await checkEntryWrite(updateEntry(application, entry, changes))) !== null;
  }

  async function removeEntry(entry: TimelineEntry): Promise<boolean> {
    const deletedEntry = await checkEntryWrite(deleteEntry(application, entry));
    if (deletedEntry === null) return false;
    showUndoToast(timeline.deleted, () => updateEntry(application, deletedEntry, {}));
    return true;
  }

  async function logEvent(kind: EntryKind): Promise<void> {
    await logEntry({ kind });
  }

  async function openNewEntry(kind: EntryKind): Promise<void> {
    const entryCount = application.logbook.getState().timelines.get(cook.id)?.length ?? 0;
    if (entryCount >= MAX_ENTRIES_PER_COOK) {
      showToast({ message: ERROR_MESSAGES.limit_reached, tone: 'error' });
      return;
    }
    await openSheet({
      title: entryForm.addTitle(timeline.kinds[kind]),
      message: kind === 'reading' ? entryForm.readingHint : undefined,
      renderContent: (closeSheet) => (
        <EntryForm
          cook={cook}
          kind={kind}
          onSave={(fields) => logEntry({ ...fields, kind })}
          onClose={closeSheet}
        />
      ),
    });
  }

  async function chooseNewEntry(): Promise<void> {
    const kind = await chooseOption({
      title: timeline.add,
      options: ENTRY_KINDS.map((value) => ({
        value,
        label: timeline.kinds[value],
        icon: ENTRY_ICONS[value],
      })),
    });
    if (kind !== undefined) await openNewEntry(kind);
  }

  async function openEntry(entry: TimelineEntry): Promise<void> {
    await openSheet({
      title: entryForm.editTitle(timeline.kinds[entry.kind]),
      renderContent: (closeSheet) => (
        <EntryForm
          cook={cook}
          kind={entry.kind}
          entry={entry}
          onSave={(changes) => saveEntry(entry, changes)}
          onDelete={() => removeEntry(entry)}
          onClose={closeSheet}
        />
      ),
    });
  }

  return { logEvent, openNewEntry, chooseNewEntry, openEntry };
}
