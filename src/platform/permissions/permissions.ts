import { PermissionsAndroid } from 'react-native';

import type { Permissions } from '../../services/Permissions';
import { NativePermissions } from '../../specs/NativePermissions';
import { callNative } from '../callNative';
import { requestPermission, type PermissionSystem } from './requestPermission';

const permissionSystem: PermissionSystem = {
  dialogs: {
    defaultHome: () => NativePermissions.requestHomeRole(),
    contacts: () => PermissionsAndroid.request('android.permission.READ_CONTACTS'),
    calls: () => PermissionsAndroid.request('android.permission.CALL_PHONE'),
    // Below Android 13 this permission is unknown, and the request is denied immediately.
    postNotifications: () => PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS'),
  },
  getGrants: () => NativePermissions.getGrants(),
  openSettingsPage: (page) => NativePermissions.openSettingsPage(page),
  getElapsedMs: () => performance.now(),
};

export const permissions: Permissions = {
  getGrants: () => callNative(() => NativePermissions.getGrants()),
  requestPermission: (name) => callNative(() => requestPermission(permissionSystem, name)),
  openLauncherAppInfo: () => callNative(() => NativePermissions.openSettingsPage('appInfo')),
  openSystemSettings: () => callNative(() => NativePermissions.openSettingsPage('system')),
  openWallpaperSettings: () => callNative(() => NativePermissions.openSettingsPage('wallpaper')),
};
