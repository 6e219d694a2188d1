import { createContext, type PropsWithChildren, useContext, useMemo } from 'react';

import { COLORS, type Colors, type ColorScheme } from './tokens';

export interface Theme {
  readonly scheme: ColorScheme;
  readonly colors: Colors;
  readonly isTransparencyReduced: boolean;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: COLORS.light,
  isTransparencyReduced: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface ThemeProviderProps extends PropsWithChildren {
  readonly scheme: ColorScheme;
  /** A nested provider inherits it by default. */
  readonly isTransparencyReduced?: boolean;
}

export function ThemeProvider({ scheme, children, ...props }: ThemeProviderProps) {
  const parentTheme = useTheme();
  const isTransparencyReduced = props.isTransparencyReduced ?? parentTheme.isTransparencyReduced;
  const theme = useMemo(
    () => ({ scheme, colors: COLORS[scheme], isTransparencyReduced }),
    [scheme, isTransparencyReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
