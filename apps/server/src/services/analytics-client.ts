export type AnalyticsEventName = 'task_validated' | 'log_saved' | 'alert_sent';

export interface AnalyticsClient {
  /** Counts one anonymous event in the background. Returns at once and never throws. */
  trackEvent(name: AnalyticsEventName): void;
}

/** The client of a server that has no Mixpanel token. */
export const disabledAnalyticsClient: AnalyticsClient = { trackEvent: () => undefined };
