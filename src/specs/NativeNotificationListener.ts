import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type PostedNotification = {
  key: string;
  profileId: number;
  packageName: string;
  appLabel: string;
  title: string;
  text: string;
  postedAt: number;
  groupKey: string;
  isGroupSummary: boolean;
  isOngoing: boolean;
  isMedia: boolean;
  isSilent: boolean;
  isClearable: boolean;
};

export interface Spec extends TurboModule {
  getSnapshot(): Promise<PostedNotification[] | null>;
  requestRebind(): Promise<void>;
  openNotification(key: string): Promise<void>;
  dismissNotifications(keys: readonly string[]): Promise<void>;
  readonly onPosted: CodegenTypes.EventEmitter<PostedNotification>;
  readonly onRemoved: CodegenTypes.EventEmitter<string>;
  readonly onInvalidated: CodegenTypes.EventEmitter<void>;
}

export const NativeNotificationListener = TurboModuleRegistry.getEnforcing<Spec>(
  'NinekeyNotificationListener',
);
