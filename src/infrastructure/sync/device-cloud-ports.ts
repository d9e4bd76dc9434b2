import { Platform } from 'react-native';

import type { Services } from '@domain/services';
import type { CloudPorts, DeviceStateStore } from '@domain/sync/cloud-ports';
import type { IdGenerator } from '@domain/system/system-ports';
import { type DeviceStateModule, getFolderModule, getICloudModule } from '@modules/emberlog-cloud';

import { createBackupStoreContainer } from './backup-store-container';
import { createDestination } from './create-destination';
import { createFolderContainer, createICloudContainer, pickFolder } from './native-containers';
import { createTimerTaskScheduler } from './timer-task-scheduler';

function createDeviceState(nativeModule: DeviceStateModule): DeviceStateStore {
  return {
    readText: (key) => nativeModule.readDeviceValue(key) ?? null,
    writeText: (key, text) => nativeModule.writeDeviceValue(key, text),
  };
}

function createIosPorts(idGenerator: IdGenerator): CloudPorts {
  const iCloudModule = getICloudModule();
  const ports = {
    deviceState: createDeviceState(iCloudModule),
    taskScheduler: createTimerTaskScheduler(),
  };
  const container = createICloudContainer(iCloudModule);
  return {
    ...ports,
    defaultDestination: createDestination('icloud', container, { ...ports, idGenerator }),
    folderAccess: null,
  };
}

function createAndroidPorts(idGenerator: IdGenerator): CloudPorts {
  const folderModule = getFolderModule();
  const ports = {
    deviceState: createDeviceState(folderModule),
    taskScheduler: createTimerTaskScheduler(),
  };
  const container = createBackupStoreContainer();
  return {
    ...ports,
    defaultDestination: createDestination('device_backup', container, { ...ports, idGenerator }),
    folderAccess: {
      pickFolder: () => pickFolder(folderModule),
      createDestination: ({ uri }) =>
        createDestination('folder', createFolderContainer(folderModule, uri), {
          ...ports,
          idGenerator,
        }),
    },
  };
}

export function createDeviceCloudPorts({ idGenerator }: Pick<Services, 'idGenerator'>): CloudPorts {
  return Platform.OS === 'ios' ? createIosPorts(idGenerator) : createAndroidPorts(idGenerator);
}
