import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { devServices } from './devServices';
import { PushOverlay } from './standIns/PushOverlay';

export function DevApp(): ReactElement {
  return (
    <>
      <App services={devServices} />
      {Platform.OS === 'web' && <PushOverlay />}
    </>
  );
}
