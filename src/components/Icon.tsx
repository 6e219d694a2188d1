import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '@/design/theme';
import { type ColorName, SIZE } from '@/design/tokens';

interface IconProps {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly size?: number;
}

export function Icon({ icon: Glyph, color = 'textPrimary', size = SIZE.icon }: IconProps) {
  const { colors } = useTheme();
  return <Glyph color={colors[color]} size={size} strokeWidth={1.8} style={{ flexShrink: 0 }} />;
}
