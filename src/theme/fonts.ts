import barlowBold from '@/assets/fonts/BarlowSemiCondensed_700Bold.ttf';
import interMedium from '@/assets/fonts/Inter_500Medium.ttf';
import interBold from '@/assets/fonts/Inter_700Bold.ttf';
import interBlack from '@/assets/fonts/Inter_900Black.ttf';

import { FONT_FAMILIES } from './tokens';

export const FONT_ASSETS = {
  [FONT_FAMILIES.medium]: interMedium,
  [FONT_FAMILIES.bold]: interBold,
  [FONT_FAMILIES.black]: interBlack,
  [FONT_FAMILIES.number]: barlowBold,
};
