import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import { memo, useState } from 'react';
import { Image, StyleSheet, View, type ImageStyle } from 'react-native';

import type { InstalledApp } from '../services/AppCatalog';
import { createStyleCache } from '../theme/createStyleCache';
import { ICON_RADIUS_RATIO } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';

const getCachedStyle = createStyleCache<ImageStyle>();

function useTileShape(size: number): ImageStyle {
  return getCachedStyle(useTheme(), size, () => ({
    width: size,
    height: size,
    borderRadius: size * ICON_RADIUS_RATIO,
  }));
}

interface GlyphTileProps {
  icon: LucideIcon;
  size: number;
}

/** The icon of an item that has no image: a shortcut, a folder, or an app whose image is missing. */
export function GlyphTile({ icon, size }: GlyphTileProps) {
  const { colors } = useTheme();
  const shape = useTileShape(size);
  return (
    <View
      style={[
        styles.tile,
        styles.outlined,
        shape,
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
  const shape = useTileShape(size);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const maskUri = isMonochrome ? source?.monochromeIconUri : null;
  const uri = maskUri ?? source?.iconUri;
  if (!uri || uri === failedUri) return <GlyphTile icon={fallbackIcon} size={size} />;

  const image = (
    <Image
      key={uri}
      source={{ uri }}
      tintColor={maskUri ? colors.text : undefined}
      fadeDuration={0}
      onError={() => setFailedUri(uri)}
      style={shape}
    />
  );
  if (!isMonochrome) return image;
  return (
    <View style={[styles.desaturated, shape, { backgroundColor: colors.control }]}>{image}</View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1 },
  desaturated: { filter: 'grayscale(1)' },
});
