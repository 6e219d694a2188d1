import { Appearance } from 'react-native';

import type { Services } from '@/services/Services';

export const setSystemAppearance: Services['setSystemAppearance'] = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
