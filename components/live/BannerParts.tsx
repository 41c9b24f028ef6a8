import { View } from 'react-native';

import { ON_FILL_COLOR, THEME_COLORS } from '@/src/theme/tokens';
import { formatDifference } from '@/src/utils/format';

import type { BannerContent } from './bannerTypes';
import { LiveText } from './LiveText';
import { fitTextSize, type FitLimits } from './textFit';

const ICON_SIZE_RATIO = 0.8;
const SUBTITLE_SIZE_RATIO = 0.5;
const MIN_DETAIL_SIZE = 11;
/** The gaps of the detail line and the padding of the race chip. */
const DETAIL_SPACING = 22;

interface BannerPartProps extends FitLimits {
  content: BannerContent;
}

export function BannerHeading({
  content: { icon: Icon, title, subtitle },
  maxWidth,
  maxSize,
}: BannerPartProps) {
  const iconSize = Icon ? maxSize * ICON_SIZE_RATIO : 0;
  const titleSize = fitTextSize(title.toUpperCase(), { maxWidth: maxWidth - iconSize, maxSize });
  return (
    <View style={{ width: maxWidth }}>
      <View className="flex-row items-center gap-0.5">
        {Icon && <Icon size={iconSize} color={ON_FILL_COLOR} strokeWidth={3} />}
        <LiveText size={titleSize} className="font-black uppercase tracking-[-1px] text-on-fill">
          {title}
        </LiveText>
      </View>
      <LiveText
        size={fitTextSize(subtitle, { maxWidth, maxSize: maxSize * SUBTITLE_SIZE_RATIO })}
        className="-mt-0.5 font-bold text-on-fill"
      >
        {subtitle}
      </LiveText>
    </View>
  );
}

function formatLead(caloriesAhead: number): string {
  return caloriesAhead === 0 ? 'Level with best' : `${formatDifference(caloriesAhead)} cal vs best`;
}

/** The chip is dark in both themes, so it takes the dark theme's colours. */
function getLeadColor(caloriesAhead: number): string {
  const { success, danger, foreground } = THEME_COLORS.dark;
  if (caloriesAhead === 0) return foreground;
  return caloriesAhead > 0 ? success : danger;
}

export function BannerDetailLine({ content, maxWidth, maxSize }: BannerPartProps) {
  const { detail, aside = '', caloriesAhead = null } = content;
  const lead = caloriesAhead === null ? '' : formatLead(caloriesAhead);
  const fittedSize = fitTextSize(detail + lead + aside, { maxWidth: maxWidth - DETAIL_SPACING, maxSize });
  const size = Math.max(fittedSize, MIN_DETAIL_SIZE);
  return (
    <View className="h-5 flex-row items-center justify-between gap-1.5">
      <LiveText size={size} className="shrink font-bold text-on-fill">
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
        <LiveText size={size} className="font-bold text-on-fill">
          {aside}
        </LiveText>
      ) : null}
    </View>
  );
}
