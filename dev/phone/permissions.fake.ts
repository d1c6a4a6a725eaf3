import {
  PERMISSION_NAMES,
  type PermissionGrants,
  type PermissionName,
  type Permissions,
} from '../../src/services/Permissions';
import { createEmitter, type PhoneContext } from './PhoneContext';
import type { DialogOption, SystemDialogs } from './systemDialogs';

/** Android stops prompting for a runtime permission after this many denials. */
const MAX_DENIAL_COUNT = 2;

const RUNTIME_PERMISSIONS: readonly PermissionName[] = ['contacts', 'calls', 'postNotifications'];
const SETTINGS_PAGE_PERMISSIONS: readonly PermissionName[] = [
  'notificationAccess',
  'accessibility',
  'exactAlarms',
];
const RESTRICTED_PERMISSIONS: readonly PermissionName[] = ['notificationAccess', 'accessibility'];

const PROMPTS: Record<PermissionName, { title: string; message: string }> = {
  defaultHome: { title: 'Default home app', message: 'Set Ninekey as your default home app?' },
  notificationAccess: {
    title: 'Notification access',
    message: 'Allow Ninekey to read and dismiss notifications?',
  },
  accessibility: { title: 'Accessibility', message: 'Allow Ninekey to lock the screen?' },
  contacts: { title: 'Contacts', message: 'Allow Ninekey to access your contacts?' },
  calls: { title: 'Phone', message: 'Allow Ninekey to make phone calls?' },
  postNotifications: { title: 'Notifications', message: 'Allow Ninekey to send notifications?' },
  exactAlarms: { title: 'Alarms and reminders', message: 'Allow Ninekey to set alarms?' },
};

interface PermissionsState {
  grants: PermissionGrants;
  denialCounts: Partial<Record<PermissionName, number>>;
  isRestricted: boolean;
  hasRefusedRestrictedSetting: boolean;
}

export function createGrants(isGranted: boolean): PermissionGrants {
  return Object.fromEntries(PERMISSION_NAMES.map((name) => [name, isGranted])) as PermissionGrants;
}

export function createFakePermissions(
  context: PhoneContext,
  dialogs: SystemDialogs,
  initialGrants?: Partial<PermissionGrants>,
) {
  const changes = createEmitter<PermissionName>();
  const state = context.createState<PermissionsState>('permissions', {
    grants: { ...createGrants(true), ...initialGrants },
    denialCounts: {},
    isRestricted: false,
    hasRefusedRestrictedSetting: false,
  });

  function setGranted(name: PermissionName, isGranted: boolean): void {
    if (state.grants[name] === isGranted) return;
    context.updateState(state, { grants: { ...state.grants, [name]: isGranted } });
    changes.emit(name);
  }

  function showLauncherAppInfo(blockedPermission?: PermissionName): void {
    const options: DialogOption<'allow' | 'allowRestrictedSettings'>[] = [];
    if (blockedPermission) {
      options.push({ answer: 'allow', label: 'Allow', detail: PROMPTS[blockedPermission].title });
    }
    if (state.isRestricted && state.hasRefusedRestrictedSetting) {
      options.push({ answer: 'allowRestrictedSettings', label: 'Allow restricted settings' });
    }
    void dialogs.showDialog(
      { kind: 'appInfo', layout: 'page', title: 'App info', message: 'Ninekey', options },
      (answer) => {
        if (answer === 'allowRestrictedSettings') state.isRestricted = false;
        if (answer === 'allow' && blockedPermission) setGranted(blockedPermission, true);
      },
    );
  }

  function showSettingsPage(title: string): void {
    void dialogs.showDialog(
      { kind: 'systemSettings', layout: 'page', title, options: [] },
      () => {},
    );
  }

  function showRestrictedSettingNotice(): void {
    state.hasRefusedRestrictedSetting = true;
    void dialogs.showDialog(
      {
        kind: 'restrictedSetting',
        layout: 'dialog',
        title: 'Restricted setting',
        message: 'For your security, this setting is currently unavailable.',
        options: [],
        cancelLabel: 'Close',
      },
      () => {},
    );
  }

  function applyAnswer(name: PermissionName, answer: 'allow' | 'deny' | null): void {
    if (answer === 'allow' && state.isRestricted && RESTRICTED_PERMISSIONS.includes(name)) {
      showRestrictedSettingNotice();
    } else if (answer !== null) {
      setGranted(name, answer === 'allow');
    }
    if (answer === 'deny' && RUNTIME_PERMISSIONS.includes(name)) {
      state.denialCounts[name] = (state.denialCounts[name] ?? 0) + 1;
    }
  }

  const service: Permissions = {
    getGrants: async () => ({ ...state.grants }),

    async requestPermission(name) {
      const isSettingsPage = SETTINGS_PAGE_PERMISSIONS.includes(name);
      if (state.grants[name] && !isSettingsPage) return;
      if ((state.denialCounts[name] ?? 0) >= MAX_DENIAL_COUNT) return showLauncherAppInfo(name);

      const closing = dialogs.showDialog(
        {
          kind: 'permission',
          layout: isSettingsPage ? 'page' : 'dialog',
          ...PROMPTS[name],
          options: [
            { answer: 'allow', label: 'Allow' },
            { answer: 'deny', label: 'Don’t allow' },
          ],
        },
        (answer) => applyAnswer(name, answer),
      );
      if (!isSettingsPage) await closing;
    },

    openLauncherAppInfo: async () => showLauncherAppInfo(),
    openSystemSettings: async () => showSettingsPage('Android settings'),
    openWallpaperSettings: async () => showSettingsPage('Wallpaper'),
  };

  const controls = {
    isGranted: (name: PermissionName) => state.grants[name],
    /** The launcher receives no event: it finds the new grants when it next reads them. */
    setGranted,
    isRestricted: () => state.isRestricted,

    /** A sideloaded install cannot get notification access or accessibility until App info allows it. */
    setRestricted: (isRestricted: boolean) =>
      context.updateState(state, { isRestricted, hasRefusedRestrictedSetting: false }),
  };

  function resetRuntimePermissions(): void {
    state.denialCounts = {};
    RUNTIME_PERMISSIONS.forEach((name) => setGranted(name, false));
  }

  return { service, controls, subscribe: changes.subscribe, resetRuntimePermissions };
}

export type FakePermissions = ReturnType<typeof createFakePermissions>;
