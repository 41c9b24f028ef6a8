import { View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { useRideState } from '@/src/hooks/useRide';
import { formatCount } from '@/src/utils/format';

import { getBannerContent } from './bannerContent';
import { BannerDetailLine, BannerHeading } from './BannerParts';
import { BannerSurface } from './BannerSurface';
import { BannerTrack } from './BannerTrack';
import type { BannerContent } from './bannerTypes';
import { Figure } from './Figure';
import type { LiveLayout, Size } from './liveLayout';
import { joinSpokenParts } from './spokenLabels';
import { useAnnouncement } from './useAnnouncement';

const PADDING_HORIZONTAL = 16;
const COLUMN_GAP = 12;
const FIGURE_UNIT_SIZE = 14;
const FILL_PARENT = { flex: 1, paddingHorizontal: PADDING_HORIZONTAL };

/** Widths are shares of the banner's content width, and font sizes are shares of its height. */
const PORTRAIT_RATIOS = { headingWidth: 0.48, titleSize: 0.26, figureSize: 0.62, detailSize: 0.118 };
const LANDSCAPE_RATIOS = {
  headingWidth: 0.24,
  figureWidth: 0.22,
  titleSize: 0.44,
  figureSize: 0.9,
  detailSize: 0.21,
};

interface BannerBodyProps extends Size {
  content: BannerContent;
}

function BannerFigure({
  content,
  maxWidth,
  maxSize,
}: {
  content: BannerContent;
  maxWidth: number;
  maxSize: number;
}) {
  return (
    <View className="items-end" style={{ width: maxWidth }}>
      <Figure
        value={content.figure}
        unit={content.figureUnit}
        unitSize={FIGURE_UNIT_SIZE}
        colorClass="text-on-fill"
        maxWidth={maxWidth}
        maxSize={maxSize}
      />
    </View>
  );
}

function PortraitBody({ content, width, height }: BannerBodyProps) {
  const { headingWidth, titleSize, figureSize, detailSize } = PORTRAIT_RATIOS;
  return (
    <View className="flex-1 pb-3 pt-2">
      <View className="flex-1 flex-row items-center">
        <BannerHeading content={content} maxWidth={width * headingWidth} maxSize={height * titleSize} />
        <BannerFigure content={content} maxWidth={width * (1 - headingWidth)} maxSize={height * figureSize} />
      </View>
      <View className="gap-1.5">
        <BannerDetailLine content={content} maxWidth={width} maxSize={height * detailSize} />
        <BannerTrack fill={content.fill} />
      </View>
    </View>
  );
}

function LandscapeBody({ content, width, height }: BannerBodyProps) {
  const { headingWidth, figureWidth, titleSize, figureSize, detailSize } = LANDSCAPE_RATIOS;
  const middleWidth = width * (1 - headingWidth - figureWidth) - COLUMN_GAP;
  return (
    <View className="flex-1 flex-row items-center justify-between">
      <BannerHeading content={content} maxWidth={width * headingWidth} maxSize={height * titleSize} />
      <View className="gap-2 pb-1" style={{ width: middleWidth }}>
        <BannerDetailLine content={content} maxWidth={middleWidth} maxSize={height * detailSize} />
        <BannerTrack fill={content.fill} />
      </View>
      <BannerFigure content={content} maxWidth={width * figureWidth} maxSize={height * figureSize} />
    </View>
  );
}

function describeLead(caloriesAhead: number): string {
  if (caloriesAhead === 0) return 'level with your best';
  return `${formatCount(Math.abs(caloriesAhead), 'calorie')} ${caloriesAhead > 0 ? 'ahead of' : 'behind'} your best`;
}

export function Banner({ layout: { banner, isLandscape } }: { layout: LiveLayout }) {
  const content = useRideState(getBannerContent);
  const { fill, title, subtitle, spokenFigure, detail, caloriesAhead = null } = content;
  useAnnouncement(content.announcement);

  const Body = isLandscape ? LandscapeBody : PortraitBody;
  const spokenLead = caloriesAhead !== null && describeLead(caloriesAhead);
  return (
    <BannerSurface
      size={banner}
      fill={fill}
      spokenLabel={joinSpokenParts(title, subtitle, spokenFigure, detail, spokenLead)}
    >
      <FadeIn key={title} style={FILL_PARENT}>
        <Body content={content} width={banner.width - 2 * PADDING_HORIZONTAL} height={banner.height} />
      </FadeIn>
    </BannerSurface>
  );
}
