import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesContext } from './providers/ServicesProvider';
import type { Services } from './services/services';

export function registerApp(services: Services): void {
  const routeContext = require.context('./app', true, /\.tsx?$/);
  registerRootComponent(function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  });
}
