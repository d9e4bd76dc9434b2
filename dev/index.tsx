import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { App } from '@presentation/app/app';

import { createPreviewServices } from './preview-services';

const servicesPromise = createPreviewServices(new URLSearchParams(window.location.search));

function LoadedApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

function PreviewApp(): ReactElement {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}

registerRootComponent(PreviewApp);
