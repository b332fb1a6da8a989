import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createStore, Provider as StoreProvider } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { subscribeToConnectivity, subscribeToForeground } from '../platform/device-events';
import type { Services } from '../services/services';
import { startAccountLifecycle } from './account-lifecycle';
import { isDisclaimerAcceptedAtom, readDisclaimerAcceptance } from './disclaimer';
import { createQueryClient, removeOtherAccountQueries } from './query-client';
import { createPersistOptions } from './query-persistence';
import { ServicesContext } from './services-context';
import { userAtom } from './session';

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
    return startAccountLifecycle(services, store, queryClient, persistOptions.persister);
  }, [services, store, queryClient, persistOptions]);

  // The stored cache can finish loading after the session, and can predate a sign-out.
  function handleCacheRestored(): void {
    const user = store.get(userAtom);
    if (user !== undefined) removeOtherAccountQueries(queryClient, user?.id ?? null);
  }

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
          onSuccess={handleCacheRestored}
        >
          {children}
        </PersistQueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
