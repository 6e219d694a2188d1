import type { LucideIcon } from 'lucide-react-native';

import { SPACING } from '@/design/tokens';

import { AppText } from './AppText';
import type { Action } from './Button';
import { GlassPill } from './GlassPill';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface HeaderButtonProps extends Action {
  readonly icon?: LucideIcon;
  readonly isLabelVisible?: boolean;
}

export function HeaderButton({ label, onPress, icon, isLabelVisible = !icon }: HeaderButtonProps) {
  return (
    <PressableScale aria-label={label} onPress={onPress}>
      <GlassPill style={isLabelVisible && { paddingHorizontal: SPACING.lg }}>
        {icon && <Icon icon={icon} />}
        {isLabelVisible && (
          <AppText variant={icon ? 'bodyMedium' : 'captionMedium'} isCompact>
            {label}
          </AppText>
        )}
      </GlassPill>
    </PressableScale>
  );
}
