import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { createDeviceServices } from '@infrastructure/device-services';
import { App } from '@presentation/app/app';
import { DEVICE_COMPONENTS } from '@presentation/platform/device-components';

const services = { ...createDeviceServices(), components: DEVICE_COMPONENTS };

function DeviceApp(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(DeviceApp);
