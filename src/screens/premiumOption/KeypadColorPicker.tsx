import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineMessage } from '../../components/InlineMessage';
import { SpringPressable } from '../../components/SpringPressable';
import { TextField } from '../../components/TextField';
import { parseHexColor } from '../../features/settings/parseHexColor';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

const SWATCHES = [
  { name: 'default', color: null },
  { name: 'forest', color: '#14532d' },
  { name: 'ocean', color: '#1d4e89' },
  { name: 'plum', color: '#5b2a86' },
  { name: 'wine', color: '#7f1d3a' },
  { name: 'mint', color: '#b7f0d0' },
  { name: 'sky', color: '#bcdcff' },
  { name: 'sand', color: '#ecd9b0' },
  { name: 'coral', color: '#ff9f8a' },
  { name: 'lemon', color: '#f6e05e' },
] as const;

interface KeypadColorPickerProps {
  /** Null is the theme's own key colour. */
  color: string | null;
  onChange: (color: string | null) => void;
}

export function KeypadColorPicker({ color, onChange }: KeypadColorPickerProps) {
  const { t } = useTranslation();
  const { colors, isMonochrome } = useTheme();
  const [text, setText] = useState(color?.toUpperCase() ?? '');
  const [isEditing, setIsEditing] = useState(false);
  const isInvalid = text.trim() !== '' && parseHexColor(text) === null;

  const chooseSwatch = (swatchColor: string | null) => {
    setText(swatchColor?.toUpperCase() ?? '');
    onChange(swatchColor);
  };

  const handleTextChange = (newText: string) => {
    setText(newText);
    setIsEditing(true);
    const typedColor = parseHexColor(newText);
    if (typedColor || newText.trim() === '') onChange(typedColor);
  };

  return (
    <>
      {isMonochrome && <InlineMessage tone="info" text={t('settings.colorInMonochrome')} />}
      <View
        role="radiogroup"
        aria-label={t('settings.options.keypadColor')}
        style={styles.swatches}
      >
        {SWATCHES.map((swatch) => (
          <View key={swatch.name} style={styles.cell}>
            <SpringPressable
              role="radio"
              aria-label={t(`settings.colors.${swatch.name}`)}
              aria-checked={swatch.color === color}
              pressedScale={0.9}
              onPress={() => chooseSwatch(swatch.color)}
              style={[styles.ring, swatch.color === color && { borderColor: colors.accent }]}
            >
              <View
                style={[
                  styles.swatch,
                  {
                    backgroundColor: swatch.color ?? colors.control,
                    borderColor: colors.floatingEdge,
                  },
                ]}
              />
            </SpringPressable>
          </View>
        ))}
      </View>
      <TextField
        label={t('settings.hexColor')}
        placeholder="#1D4E89"
        value={text}
        autoCapitalize="characters"
        autoCorrect={false}
        errorMessage={isInvalid && !isEditing ? t('settings.hexColorInvalid') : undefined}
        onChangeText={handleTextChange}
        onSubmitEditing={() => setIsEditing(false)}
        onBlur={() => setIsEditing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  // Five cells of exactly 20% can exceed the row through Yoga's rounding, and wrap after four.
  cell: { width: '19.9%', alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.full },
  swatch: { width: 44, height: 44, borderWidth: 1, borderRadius: RADIUS.full },
});
