import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import { memo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { InstalledApp } from '../services/AppCatalog';
import { ICON_RADIUS_RATIO } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';

function getTileSize(size: number) {
  return { width: size, height: size, borderRadius: size * ICON_RADIUS_RATIO };
}

interface GlyphTileProps {
  icon: LucideIcon;
  size: number;
}

/** The icon of an item that has no image: a shortcut, a folder, or an app whose image is missing. */
export function GlyphTile({ icon, size }: GlyphTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        styles.outlined,
        getTileSize(size),
        { backgroundColor: colors.control, borderColor: colors.border },
      ]}
    >
      <Icon icon={icon} size={size * 0.54} color="accent" />
    </View>
  );
}

interface AppIconProps {
  source: Pick<InstalledApp, 'iconUri' | 'monochromeIconUri'> | undefined;
  size: number;
  fallbackIcon?: LucideIcon;
}

export const AppIcon = memo(function AppIcon({
  source,
  size,
  fallbackIcon = AppWindow,
}: AppIconProps) {
  const { colors, isMonochrome } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const maskUri = isMonochrome ? source?.monochromeIconUri : null;
  const uri = maskUri ?? source?.iconUri;
  if (!uri || uri === failedUri) return <GlyphTile icon={fallbackIcon} size={size} />;

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        getTileSize(size),
        isMonochrome && [styles.desaturated, { backgroundColor: colors.control }],
      ]}
    >
      <Image
        key={uri}
        source={{ uri }}
        tintColor={maskUri ? colors.text : undefined}
        fadeDuration={0}
        onError={() => setFailedUri(uri)}
        style={{ width: size, height: size }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  outlined: { borderWidth: 1 },
  desaturated: { filter: 'grayscale(1)' },
});
