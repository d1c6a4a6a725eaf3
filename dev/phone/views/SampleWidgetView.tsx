import { Image, StyleSheet, Text, View } from 'react-native';

import type { WidgetViewProps } from '../../../src/services/NativeViews';
import { createIconUri } from '../appIcons';
import type { SampleWidget } from '../samples/widgets';
import { GradientView } from './GradientView';

interface SampleWidgetViewProps {
  widget: SampleWidget | null;
  style: WidgetViewProps['style'];
}

export function SampleWidgetView({ widget, style }: SampleWidgetViewProps) {
  if (!widget) return <View style={style} />;

  const { colors, figure, title, detail, glyph } = widget;
  return (
    <GradientView
      colors={colors}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.widget, style]}
    >
      <View style={glyph ? styles.wrappingColumn : styles.row}>
        <Text style={styles.figure}>{figure}</Text>
        {!glyph && <View style={styles.divider} />}
        <View>
          <Text style={styles.title}>{title}</Text>
          <Text style={styles.detail}>{detail}</Text>
        </View>
      </View>
      {glyph && <Image source={{ uri: createIconUri(glyph, { glyph }) }} style={styles.glyph} />}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  widget: { flexDirection: 'row', alignItems: 'center', paddingLeft: 24, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  // At the smallest height the text wraps into a second column, beside the figure.
  wrappingColumn: {
    flex: 1,
    height: '100%',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'flex-start',
    columnGap: 14,
    paddingVertical: 8,
  },
  figure: { fontFamily: 'Outfit-Regular', fontSize: 48, lineHeight: 56, color: '#ffffff' },
  divider: { width: 3, height: 36, borderRadius: 2, backgroundColor: '#5b93f7' },
  title: { fontFamily: 'Outfit-Medium', fontSize: 16, color: '#ffffff' },
  detail: { fontFamily: 'Outfit-Regular', fontSize: 13, color: '#ffffff' },
  glyph: { width: 120, height: 120 },
});
