import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createStore, Provider as StoreProvider } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { subscribeToConnectivity, subscribeToForeground } from '../platform/device-events';
import type { Services } from '../services/services';
import { startAccountLifecycle } from './account-lifecycle';
import { isDisclaimerAcceptedAtom, readDisclaimerAcceptance } from './disclaimer';
import { createPersistOptions, createQueryClient } from './query-client';
import { ServicesContext } from './services-context';

interface AppStateProviderProps {
  services: Services;
  children: ReactNode;
}

export function AppStateProvider({ services, children }: AppStateProviderProps): ReactNode {
  const [store] = useState(createStore);
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(services.storage));

  useEffect(() => {
    onlineManager.setEventListener(subscribeToConnectivity);
    focusManager.setEventListener(subscribeToForeground);
    void readDisclaimerAcceptance(services.storage).then((isAccepted) =>
      store.set(isDisclaimerAcceptedAtom, isAccepted),
    );
    return startAccountLifecycle(services, store, queryClient);
  }, [services, store, queryClient]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {children}
        </PersistQueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
