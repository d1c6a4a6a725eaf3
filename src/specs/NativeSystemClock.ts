import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type MonotonicTime = { elapsedMs: number; bootCount: number };
type TimeFormat = { is24Hour: boolean; locale: string; timeZone: string };

export interface Spec extends TurboModule {
  getMonotonicTime(): MonotonicTime;
  getTimeFormat(): TimeFormat;
  readonly onTimeChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeSystemClock = TurboModuleRegistry.getEnforcing<Spec>('NinekeySystemClock');
