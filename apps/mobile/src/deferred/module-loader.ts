import * as modules from './modules';

export type DeferredModules = typeof modules;

/** Null until the modules are loaded. A phone app's bundle includes them. */
export function getDeferredModules(): DeferredModules | null {
  return modules;
}

export function loadDeferredModules(): Promise<DeferredModules> {
  return Promise.resolve(modules);
}
