import { type ComponentType, createElement, lazy } from 'react';

/**
 * For routes that share a large dependency. The web bundler moves a module that two routes import
 * into the first load; screens that are loaded from one module share one lazy chunk instead.
 */
export function createLazyScreen<Name extends string>(
  loadModule: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  exportName: Name,
): ComponentType {
  const Screen = lazy<ComponentType>(async () => ({ default: (await loadModule())[exportName] }));
  // The router wraps each route in lazy(), which cannot resolve to another lazy component.
  return function LazyScreen() {
    return createElement(Screen);
  };
}
