import { type ComponentType, lazy } from 'react';

/**
 * For routes that share a large dependency. The web bundler moves a module that two routes import
 * into the first load; screens that are loaded from one module share one lazy chunk instead.
 */
export function createLazyScreen<Name extends string>(
  loadModule: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  exportName: Name,
): ComponentType {
  return lazy<ComponentType>(async () => ({ default: (await loadModule())[exportName] }));
}
