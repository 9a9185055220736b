import { CabinSketch_400Regular } from '@expo-google-fonts/cabin-sketch/400Regular';
import { Sniglet_400Regular } from '@expo-google-fonts/sniglet/400Regular';
import { useFonts } from 'expo-font';

import { FONTS } from '@/design-system/type';

/** True once text can be drawn. A font that fails to load never keeps a member from help. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.body]: Sniglet_400Regular,
    [FONTS.sketch]: CabinSketch_400Regular,
  });
  return loaded || error !== null;
}
