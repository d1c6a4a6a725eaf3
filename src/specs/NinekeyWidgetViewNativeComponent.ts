import { codegenNativeComponent, type CodegenTypes, type ViewProps } from 'react-native';

export interface NativeProps extends ViewProps {
  widgetId: CodegenTypes.Int32;
}

export default codegenNativeComponent<NativeProps>('NinekeyWidgetView');
