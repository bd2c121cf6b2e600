import type { DeferredModules } from './module-loader';

let modules: DeferredModules | null = null;

export function getDeferredModules(): DeferredModules | null {
  return modules;
}

/** Concurrent calls share one request, and a call after a failure starts a new one. */
export async function loadDeferredModules(): Promise<DeferredModules> {
  return (modules ??= await import('./modules'));
}
