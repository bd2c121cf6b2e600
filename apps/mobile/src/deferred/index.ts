export { deferComponent } from './defer-component';
export { loadDeferredModules } from './module-loader';
export { waitForFirstScreen } from './wait-for-first-screen';
