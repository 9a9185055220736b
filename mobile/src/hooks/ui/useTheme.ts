import { useColorScheme } from 'react-native';

import { DARK, LIGHT, type Theme } from '@/design-system/colourRoles';

/** Colour values, for SVG, icons and other places that class names do not reach. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
