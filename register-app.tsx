import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/contexts/services-context';
import type { Services } from '@/lib/services';
import { createStore } from '@/store/create-store';
import { startApp } from '@/store/thunks/start-app';

/** Starts the app on `services`. `Wrapper` is rendered inside the providers, around the router. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  const routes = require.context('./app');
  const store = createStore(services);
  void SplashScreen.preventAutoHideAsync();
  void store.dispatch(startApp());

  registerRootComponent(function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <Wrapper>
            <ExpoRoot context={routes} />
          </Wrapper>
        </Provider>
      </ServicesContext>
    );
  });
}
