import { icons } from 'lucide';
import { createElement } from 'react';

import type { GlyphName } from '../phone/appIcons';

interface GlyphProps {
  name: GlyphName;
  size?: number;
}

export function Glyph({ name, size = 18 }: GlyphProps) {
  return (
    <svg className="glyph" width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      {icons[name].map(([tag, attributes], key) => createElement(tag, { ...attributes, key }))}
    </svg>
  );
}
