import { createFakeServices } from '@sdc/dev/fakes/fake-services';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../../src/features/shell/app-providers';
import { SessionProviders } from '../../src/features/shell/session-providers';
import { ServicesContext } from '../../src/services';
import { advanceTimers } from './advance-timers';
import { buildOperationReports } from './write-reports';

async function renderRoutes(
  routes,
  { initialUrl = '/', overrideServices = () => ({}), ...fakeOptions },
) {
  jest.useFakeTimers();
  const fakes = createFakeServices({ buildOperationReports, ...fakeOptions });
  const services = { ...fakes.services, ...overrideServices(fakes.services) };
  const view = renderRouter(routes, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTimers(0);
  return { ...fakes, services, view };
}

/**
 * Renders one component or screen on fake services and fake timers. Every other path is an empty
 * screen, so `view.getPathname()` shows where the component navigated.
 *
 * `options` are those of `createFakeServices`, and `overrideServices(services)`, which returns the
 * services to replace.
 */
export function renderWithServices(element, options = {}) {
  const routes = {
    index: () => (
      <AppProviders>
        <SessionProviders>{element}</SessionProviders>
      </AppProviders>
    ),
    '[...path]': () => null,
  };
  return renderRoutes(routes, options);
}

/** Renders the whole app at `options.initialUrl`. Other options are as in `renderWithServices`. */
export function renderApp(options = {}) {
  return renderRoutes('./src/app', options);
}
