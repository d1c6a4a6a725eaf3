import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type AppearanceSnapshot = {
  colorScheme: 'light' | 'dark';
  fontScale: number;
  paletteColor: string | null;
};

export interface Spec extends TurboModule {
  getSnapshot(): AppearanceSnapshot;
  readonly onConfigurationChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeSystemAppearance =
  TurboModuleRegistry.getEnforcing<Spec>('NinekeySystemAppearance');
