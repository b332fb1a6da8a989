import { type ComponentType, lazy, Suspense } from 'react';
import { Screen } from './screen';
import { Skeleton } from './skeleton';

/**
 * For routes that share a large dependency. The web bundler moves a module that two routes import
 * into the first load; screens that are loaded from one module share one lazy chunk instead.
 */
export function createLazyScreen<Name extends string>(
  loadModule: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  exportName: Name,
): ComponentType {
  const LoadedScreen = lazy<ComponentType>(async () => ({
    default: (await loadModule())[exportName],
  }));
  // The router wraps each route in lazy(), which cannot resolve to another lazy component.
  return function LazyScreen() {
    return (
      <Suspense
        fallback={
          <Screen kind="plain">
            <Skeleton />
          </Screen>
        }
      >
        <LoadedScreen />
      </Suspense>
    );
  };
}
