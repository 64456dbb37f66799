import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/use-services';

export function createApp(services: Services): ComponentType {
  const routeContext = require.context('./app');

  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  };
}
