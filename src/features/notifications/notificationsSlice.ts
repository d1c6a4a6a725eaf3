import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationEvent, PostedNotification } from '../../services/NotificationListener';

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
    listenerEventsReceived(state, { payload: events }: PayloadAction<NotificationEvent[]>) {
      // Reading the draft would create a proxy for each notification.
      const { notifications } = original(state);
      const byKey = new Map(notifications.map((notification) => [notification.key, notification]));
      for (const event of events) {
        if (event.type === 'posted') byKey.set(event.notification.key, event.notification);
        else if (event.type === 'removed') byKey.delete(event.key);
      }
      state.notifications = [...byKey.values()];
    },
    listenerDisconnected: () => initialState,
  },
});

export const { snapshotReceived, listenerEventsReceived, listenerDisconnected } =
  notificationsSlice.actions;
