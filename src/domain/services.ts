import type { BackupArchive } from './backup/backup-archive';
import type { AppIconSwitcher } from './icons/app-icon-switcher';
import type { LinkSource } from './links/link-source';
import type { QuickActions } from './links/quick-actions';
import type { PhotoPicker } from './photos/photo-picker';
import type { PhotoStore } from './photos/photo-store';
import type { LogbookRepository } from './records/logbook-repository';
import type { Notifier } from './reminders/notifier';
import type { CardCapture } from './share/card-capture';
import type { CloudPorts } from './sync/cloud-ports';
import type {
  AppLifecycle,
  AppShell,
  Clock,
  FileSharer,
  Haptics,
  IdGenerator,
  KeyValueStore,
  LocaleProvider,
} from './system/system-ports';
import type { WidgetPublisher } from './widgets/widget-publisher';

/** One implementation of every port. An entry point creates them. */
export interface Services {
  appIconSwitcher: AppIconSwitcher;
  appLifecycle: AppLifecycle;
  appShell: AppShell;
  backupArchive: BackupArchive;
  cardCapture: CardCapture;
  clock: Clock;
  cloud: CloudPorts;
  fileSharer: FileSharer;
  haptics: Haptics;
  idGenerator: IdGenerator;
  keyValueStore: KeyValueStore;
  linkSource: LinkSource;
  localeProvider: LocaleProvider;
  logbookRepository: LogbookRepository;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  quickActions: QuickActions;
  widgetPublisher: WidgetPublisher;
}
