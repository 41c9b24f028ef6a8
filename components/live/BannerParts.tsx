import { View, type TextStyle } from 'react-native';

import { ON_FILL_COLOR, THEME_COLORS } from '@/src/theme/tokens';
import { formatDifference } from '@/src/utils/format';

import type { BannerContent } from './bannerTypes';
import { LiveText } from './LiveText';
import { fitTextSize, type FitLimits } from './textFit';

const ICON_SIZE_RATIO = 0.8;
const SUBTITLE_SIZE_RATIO = 0.5;
/** Kept free between the heading and whatever is beside it. */
const HEADING_MARGIN = 10;
const MIN_DETAIL_SIZE = 10;
const MAX_DETAIL_SIZE = 14;
/** The gaps of the detail line and the padding of the race chip. */
const DETAIL_SPACING = 22;
const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

interface BannerPartProps extends FitLimits {
  content: BannerContent;
}

export function BannerHeading({
  content: { icon: Icon, title, subtitle },
  maxWidth,
  maxSize,
}: BannerPartProps) {
  const iconSize = Icon ? maxSize * ICON_SIZE_RATIO : 0;
  const titleSize = fitTextSize(title.toUpperCase(), {
    maxWidth: maxWidth - iconSize - HEADING_MARGIN,
    maxSize,
  });
  return (
    <View style={{ width: maxWidth }}>
      <View className="flex-row items-center gap-1">
        {Icon && <Icon size={iconSize} color={ON_FILL_COLOR} strokeWidth={3} />}
        <LiveText size={titleSize} className="font-black uppercase tracking-[-0.5px] text-on-fill">
          {title}
        </LiveText>
      </View>
      <LiveText
        size={fitTextSize(subtitle, {
          maxWidth: maxWidth - HEADING_MARGIN,
          maxSize: maxSize * SUBTITLE_SIZE_RATIO,
        })}
        className="-mt-0.5 font-bold text-on-fill"
      >
        {subtitle}
      </LiveText>
    </View>
  );
}

function formatLead(caloriesAhead: number, { isShort }: { isShort: boolean }): string {
  if (caloriesAhead === 0) return isShort ? 'Ties best' : 'Level with best';
  return `${formatDifference(caloriesAhead)} ${isShort ? 'vs best' : 'cal vs best'}`;
}

/** The chip is dark in both themes, so it takes the dark theme's colours. */
function getLeadColor(caloriesAhead: number): string {
  const { success, danger, foreground } = THEME_COLORS.dark;
  if (caloriesAhead === 0) return foreground;
  return caloriesAhead > 0 ? success : danger;
}

export function BannerDetailLine({ content, maxWidth }: Omit<BannerPartProps, 'maxSize'>) {
  const { detail, aside = '', caloriesAhead = null } = content;
  const lead = caloriesAhead === null ? '' : formatLead(caloriesAhead, { isShort: aside !== '' });
  const fittedSize = fitTextSize(detail + lead + aside, {
    maxWidth: maxWidth - DETAIL_SPACING,
    maxSize: MAX_DETAIL_SIZE,
  });
  const size = Math.max(fittedSize, MIN_DETAIL_SIZE);
  return (
    <View className="h-5 flex-row items-center gap-1.5">
      <LiveText size={size} className="flex-1 text-on-fill">
        {detail}
      </LiveText>
      {caloriesAhead !== null && (
        <View className="rounded-md bg-on-fill px-1.5 py-px">
          <LiveText size={size} className="font-bold" style={{ color: getLeadColor(caloriesAhead) }}>
            {lead}
          </LiveText>
        </View>
      )}
      {aside ? (
        <LiveText size={size} className="font-bold text-on-fill" style={TABULAR_FIGURES}>
          {aside}
        </LiveText>
      ) : null}
    </View>
  );
}
