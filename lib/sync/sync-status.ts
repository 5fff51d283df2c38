export interface SyncStatus {
  /** There is no network, or the server does not answer. */
  isOffline: boolean;
  pendingCount: number;
  /** Records have been pending for longer than a normal delivery takes. */
  isDeliverySlow: boolean;
  /** Rejected plus unreadable records. */
  attentionCount: number;
  /** How far the phone's clock is behind the server's, in minutes. Null when it is close enough. */
  clockErrorMinutes: number | null;
}
