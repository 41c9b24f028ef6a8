import { View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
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

const PADDING_HORIZONTAL = 16;
const COLUMN_GAP = 12;
const FIGURE_UNIT_SIZE = 14;
const FILL_PARENT = { flex: 1, paddingHorizontal: PADDING_HORIZONTAL };

/** Font sizes, as shares of the banner's height. */
const PORTRAIT_SIZES = { title: 0.27, figure: 0.62 };
const LANDSCAPE_SIZES = { title: 0.44, figure: 0.9 };

/** Shares of the banner's content width. */
const PORTRAIT_HEADING_WIDTHS = { normal: 0.49, wide: 0.58 };
const LANDSCAPE_WIDTHS = { heading: 0.24, figure: 0.21 };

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
  const headingWidth = width * PORTRAIT_HEADING_WIDTHS[content.hasWideHeading ? 'wide' : 'normal'];
  return (
    <View className="flex-1 pb-3 pt-1.5">
      <View className="flex-1 justify-center">
        <View className="flex-row items-end">
          {/* The margin puts the subtitle's baseline on the figure's. */}
          <View className="-mb-1">
            <BannerHeading
              content={content}
              maxWidth={headingWidth}
              maxSize={height * PORTRAIT_SIZES.title}
            />
          </View>
          <BannerFigure
            content={content}
            maxWidth={width - headingWidth}
            maxSize={height * PORTRAIT_SIZES.figure}
          />
        </View>
      </View>
      <View className="gap-1.5">
        <BannerDetailLine content={content} maxWidth={width} />
        <BannerTrack fill={content.fill} />
      </View>
    </View>
  );
}

function LandscapeBody({ content, width, height }: BannerBodyProps) {
  const headingWidth = width * LANDSCAPE_WIDTHS.heading;
  const figureWidth = width * LANDSCAPE_WIDTHS.figure;
  const middleWidth = width - headingWidth - figureWidth - COLUMN_GAP;
  return (
    <View className="flex-1 flex-row items-center">
      <BannerHeading content={content} maxWidth={headingWidth} maxSize={height * LANDSCAPE_SIZES.title} />
      <View className="gap-2 pb-1" style={{ width: middleWidth, marginRight: COLUMN_GAP }}>
        <BannerDetailLine content={content} maxWidth={middleWidth} />
        <BannerTrack fill={content.fill} />
      </View>
      <BannerFigure content={content} maxWidth={figureWidth} maxSize={height * LANDSCAPE_SIZES.figure} />
    </View>
  );
}

function describeLead(caloriesAhead: number): string {
  if (caloriesAhead === 0) return 'level with your best';
  return `${formatCount(Math.abs(caloriesAhead), 'calorie')} ${caloriesAhead > 0 ? 'ahead of' : 'behind'} your best`;
}

export function Banner({ layout: { banner, isLandscape } }: { layout: LiveLayout }) {
  const content = useRideState(getBannerContent);
  const { fill, title, subtitle, spokenFigure, detail, spokenAside, caloriesAhead = null } = content;
  useAnnouncement(content.announcement);

  const Body = isLandscape ? LandscapeBody : PortraitBody;
  const spokenLead = caloriesAhead !== null && describeLead(caloriesAhead);
  return (
    <BannerSurface
      size={banner}
      fill={fill}
      spokenLabel={joinSpokenParts(title, subtitle, spokenFigure, detail, spokenAside, spokenLead)}
    >
      <FadeIn key={title} style={FILL_PARENT}>
        <Body content={content} width={banner.width - 2 * PADDING_HORIZONTAL} height={banner.height} />
      </FadeIn>
    </BannerSurface>
  );
}
