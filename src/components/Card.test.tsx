import { render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/design/theme';
import { COLORS } from '@/design/tokens';

import { Card } from './Card';

it.each([
  [false, COLORS.dark.translucentSurface],
  [true, COLORS.dark.surface],
])(
  'with Reduce Transparency %s, a translucent card in a nested theme is %s',
  (isReduced, color) => {
    render(
      <ThemeProvider scheme="light" isTransparencyReduced={isReduced}>
        <ThemeProvider scheme="dark">
          <Card testID="card" isTranslucent />
        </ThemeProvider>
      </ThemeProvider>,
    );
    expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: color });
  },
);
