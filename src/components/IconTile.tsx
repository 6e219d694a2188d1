import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SIZE } from '@/design/tokens';

import { Icon } from './Icon';

interface IconTileProps {
  readonly icon: LucideIcon;
  readonly size?: number;
}

export function IconTile({ icon, size = SIZE.touchTarget }: IconTileProps) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View
      style={[
        layout.centered,
        shape,
        { backgroundColor: colors.accentFill, borderCurve: 'continuous' },
      ]}
    >
      <Icon icon={icon} color="accent" size={size * 0.48} />
    </View>
  );
}
