import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PostedNotification } from '../../services/NotificationListener';

/** The latest state of each key. Null means that the notification was removed. */
export type NotificationChanges = [key: string, notification: PostedNotification | null][];

interface NotificationsState {
  isConnected: boolean;
  /** Memory only. This slice is never persisted or logged. */
  notifications: PostedNotification[];
}

const initialState: NotificationsState = { isConnected: false, notifications: [] };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    snapshotReceived: (_state, { payload }: PayloadAction<PostedNotification[]>) => ({
      isConnected: true,
      notifications: payload,
    }),
    notificationsChanged(state, { payload }: PayloadAction<NotificationChanges>) {
      const changes = new Map(payload);
      state.notifications = [
        ...state.notifications.filter(({ key }) => !changes.has(key)),
        ...[...changes.values()].filter((notification) => notification !== null),
      ];
    },
    listenerDisconnected: () => initialState,
  },
});

export const { snapshotReceived, notificationsChanged, listenerDisconnected } =
  notificationsSlice.actions;
