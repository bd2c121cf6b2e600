import type { ProvisioningAnalyticsEvent } from '@sdc/provisioning';

export interface Analytics {
  /** Returns at once and never throws. Does nothing unless the server configures analytics. */
  trackEvent: (event: ProvisioningAnalyticsEvent) => void;
}
