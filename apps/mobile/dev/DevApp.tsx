import type { ReactElement } from 'react';

import { App } from '../src/App';
import { devServices } from './devServices';

export function DevApp(): ReactElement {
  return <App services={devServices} />;
}
