import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { RadioRow } from '../../components/RadioRow';
import { ThemeContext, useTheme } from '../../theme/ThemeContext';
import { FONT_NAMES, type FontName } from '../../theme/typography';

interface FontPickerProps {
  font: FontName;
  onChange: (font: FontName) => void;
}

/** Shows each font in its own face. */
export function FontPicker({ font, onChange }: FontPickerProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Card>
      {FONT_NAMES.map((name) => (
        <ThemeContext key={name} value={{ ...theme, font: name }}>
          <RadioRow
            aria-label={t(`settings.fonts.${name}`)}
            title={t(`settings.fonts.${name}`)}
            subtitle={t('settings.fontSample')}
            isChecked={name === font}
            onPress={() => onChange(name)}
          />
        </ThemeContext>
      ))}
    </Card>
  );
}
