import type { PackageRef } from './AppCatalog';
import type { Unsubscribe } from './Unsubscribe';

export interface PostedNotification extends PackageRef {
  key: string;
  /** The posting app's name. Apps with no launcher activity post notifications too. */
  appLabel: string;
  title: string;
  text: string;
  postedAt: number;
  groupKey: string;
  isGroupSummary: boolean;
  isOngoing: boolean;
  isMedia: boolean;
  /** Importance below `IMPORTANCE_DEFAULT`. */
  isSilent: boolean;
  isClearable: boolean;
}

export type NotificationEvent =
  /** A new notification, or an update of the one with the same key. */
  | { type: 'posted'; notification: PostedNotification }
  | { type: 'removed'; key: string }
  /** The listener service was bound or unbound, or rankings changed: read a new snapshot. */
  | { type: 'invalidated' };

export interface NotificationListener {
  /** Resolves null while the listener service is not connected. */
  getSnapshot(): Promise<PostedNotification[] | null>;
  /** Asks the system to bind the service. Needed when access is granted but it is disconnected. */
  requestRebind(): Promise<void>;
  /** Sends the content intent. Rejects with `NOT_FOUND` when there is none or it was cancelled. */
  openNotification(key: string): Promise<void>;
  dismissNotifications(keys: readonly string[]): Promise<void>;
  /** Events are not buffered: subscribe first, then read the snapshot. */
  subscribe(listener: (event: NotificationEvent) => void): Unsubscribe;
}
