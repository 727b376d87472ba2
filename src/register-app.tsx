// Fast Refresh requires this import to come first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

export function registerApp(services: Services): void {
  const routes = require.context('./app');

  function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
