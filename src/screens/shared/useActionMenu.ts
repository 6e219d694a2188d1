import { useActionSheet } from '@expo/react-native-action-sheet';

import type { Action } from '@/components/Button';
import { COMMON_TEXT } from '@/constants/commonText';
import { useTheme } from '@/design/theme';

export interface MenuAction extends Action {
  readonly isDestructive?: boolean;
}

interface ActionMenu {
  readonly title?: string;
  readonly message?: string;
  readonly actions: readonly MenuAction[];
}

/** Returns a function that shows the system action sheet, with a Cancel button. */
export function useActionMenu(): (menu: ActionMenu) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { scheme } = useTheme();
  return ({ title, message, actions }) =>
    showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map(({ label }) => label), COMMON_TEXT.cancel],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? index : [],
        ),
        userInterfaceStyle: scheme,
      },
      (index) => actions[index ?? actions.length]?.onPress(),
    );
}
