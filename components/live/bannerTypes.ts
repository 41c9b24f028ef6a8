import type { LucideIcon } from 'lucide-react-native';

import { ZONE_FILLS } from '@/src/theme/tokens';

/** The fill of every state that asks for no effort: Get ready, a pause, the end. */
export const NEUTRAL_FILL = ZONE_FILLS[1];

/** Flat, so that a shallow comparison tells whether the banner has changed. */
export interface BannerContent {
  fill: string;
  icon?: LucideIcon;
  title: string;
  subtitle: string;
  /** True when the title needs the room more than the figure does. */
  hasWideHeading?: boolean;
  figure: string;
  figureUnit?: string;
  spokenFigure: string;
  /** The start of the small line under the title. */
  detail: string;
  /** The end of that line, next to the figure. */
  aside?: string;
  /** Absent when `aside` only captions the figure. */
  spokenAside?: string;
  /** Against the best attempt. Null or absent when there is no race. */
  caloriesAhead?: number | null;
  /** Screen readers say this each time that it changes. */
  announcement: string;
}
