import type { ServerInfo } from '@sdc/contracts';
import type { ProvisioningAnalyticsEvent } from '@sdc/provisioning';
import type { PostHog } from 'posthog-react-native';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReadonlyStore } from '../observable';
import { isRetryTrigger, type AppPlatform } from '../platform/app-platform';
import { ignoreError } from '../promises';
import type { ServerState } from '../server/server-service';
import type { SessionScope, UserSession } from '../session/session-scope';

export interface Analytics {
  /** Returns at once and never throws. Does nothing unless the server configures analytics. */
  trackEvent: (event: ProvisioningAnalyticsEvent) => void;
}

type AnalyticsConfig = NonNullable<ServerInfo['analytics']>;

/** Copies fields by name, so that a caller's wider object cannot add an SSID or a password. */
function getEventProperties(event: ProvisioningAnalyticsEvent): Record<string, string> {
  const { step, transport } = event;
  return event.type === 'provisioning_failed'
    ? { step, transport, errorCode: event.errorCode }
    : { step, transport };
}

export function createPostHogAnalytics(
  { loadPostHog, subscribeToLifecycle }: AppPlatform,
  serverState: ReadonlyStore<ServerState>,
  sessionScope: SessionScope,
): Analytics {
  let activeConfig: AnalyticsConfig | null = null;
  let pendingClient: Promise<PostHog> | null = null;

  async function createClient(config: AnalyticsConfig, session: UserSession) {
    const { PostHog } = await loadPostHog();
    return new PostHog(config.posthogKey, {
      host: config.posthogHost,
      bootstrap: { distinctId: session.userId, isIdentifiedId: true },
      customStorage: session.storage,
      customAppProperties: {},
      personProfiles: 'never',
      captureAppLifecycleEvents: false,
      capturePushNotificationOpened: false,
      capturePushNotificationSubscriptions: false,
      disableGeoip: true,
      disableRemoteFeatureFlags: true,
      disableSurveys: true,
    });
  }

  function runWithClient(operation: (client: PostHog) => unknown) {
    pendingClient?.then(operation).catch(ignoreError);
  }

  const flushEvents = () => runWithClient((client) => client.flush());

  function applyConfig(config: AnalyticsConfig | null, session: UserSession) {
    if (shallow(config, activeConfig)) return;
    runWithClient((client) => client.shutdown());
    activeConfig = config;
    pendingClient = config === null ? null : createClient(config, session);
    flushEvents();
  }

  sessionScope.addEffect((session) => {
    const handleServerState = ({ info }: ServerState) =>
      applyConfig(info?.analytics ?? null, session);
    handleServerState(serverState.getState());
    const unsubscribe = serverState.subscribe(handleServerState);
    return () => {
      unsubscribe();
      applyConfig(null, session);
    };
  });

  // After a failed flush, PostHog keeps its queue but does not retry until the next event.
  subscribeToLifecycle((event) => {
    if (isRetryTrigger(event)) flushEvents();
  });

  return {
    trackEvent: (event) =>
      runWithClient((client) => client.capture(event.type, getEventProperties(event))),
  };
}
