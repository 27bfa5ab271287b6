import { FONT_FAMILIES } from './typography';

/** Latin subsets of Montserrat, written by `npm run assets:fonts`. */
export const FONT_SOURCES: Readonly<Record<string, number>> = {
  [FONT_FAMILIES[500]]: require('../../assets/fonts/Montserrat_500Medium.ttf'),
  [FONT_FAMILIES[600]]: require('../../assets/fonts/Montserrat_600SemiBold.ttf'),
  [FONT_FAMILIES[700]]: require('../../assets/fonts/Montserrat_700Bold.ttf'),
  [FONT_FAMILIES[800]]: require('../../assets/fonts/Montserrat_800ExtraBold.ttf'),
};
