/** The feed is in `NodeStore.state`. */
export interface NotificationService {
  /** Rejects with `ApiError`. */
  markNotificationsRead: (ids: string[]) => Promise<void>;
}
