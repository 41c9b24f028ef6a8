import { router } from 'expo-router';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { TEXT_CLASSES } from '@/components/ui/tones';
import type { Interval, Session, SessionDetail } from '@/src/domain/session';
import type { Units } from '@/src/domain/settings';
import { useUnits } from '@/src/hooks/useSettings';
import { INTERVAL_FILLS } from '@/src/theme/tokens';
import {
  DISTANCE_UNIT_LABELS,
  formatDistance,
  formatDuration,
  formatNumber,
  formatPace,
  formatSpokenDuration,
  MISSING_VALUE,
} from '@/src/utils/format';
import { getIntervalTitle } from '@/src/utils/labels';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { getIntervalOutcome } from './intervalOutcome';
import { getKnownTotals } from './knownTotals';
import { ShowAllButton } from './ShowAllButton';

/** A ten-round workout with its warm-up and cool-down is listed whole. */
const COLLAPSED_ROW_COUNT = 22;
const NAME_COLUMN_CLASS = 'flex-[86]';

interface Column {
  title: string;
  spokenUnit: string;
  widthClass: string;
  formatCell: (interval: Interval) => string;
}

function buildColumns(units: Units): Column[] {
  const unit = DISTANCE_UNIT_LABELS[units];
  return [
    {
      title: 'W',
      spokenUnit: 'watts',
      widthClass: 'flex-[40]',
      formatCell: (row) => formatNumber(row.avgWatts),
    },
    { title: 'HR', spokenUnit: 'bpm', widthClass: 'flex-[36]', formatCell: (row) => formatNumber(row.avgHr) },
    {
      title: 'Cal',
      spokenUnit: 'calories',
      widthClass: 'flex-[44]',
      formatCell: (row) => formatNumber(getKnownTotals(row).calories),
    },
    {
      title: unit,
      spokenUnit: unit,
      widthClass: 'flex-[46]',
      formatCell: (row) => formatDistance(getKnownTotals(row).distanceM, units),
    },
    {
      title: 'Pace',
      spokenUnit: `per ${unit}`,
      widthClass: 'flex-[45]',
      formatCell: (row) => formatPace(row.avgPaceSecPerKm, units),
    },
  ];
}

function IntervalRow({
  interval,
  session,
  columns,
}: {
  interval: Interval;
  session: Session;
  columns: Column[];
}) {
  const title = getIntervalTitle(interval);
  const outcome = getIntervalOutcome(interval, session);
  const cells = columns.map((column) => ({ ...column, text: column.formatCell(interval) }));
  const spokenParts = [
    title,
    formatSpokenDuration(interval.durationSec),
    ...(outcome ? [outcome.label] : []),
    ...cells
      .filter(({ text }) => text !== MISSING_VALUE)
      .map(({ text, spokenUnit }) => `${text} ${spokenUnit}`),
  ];
  const emphasisClass = interval.kind === 'work' ? 'text-foreground' : 'text-muted';

  return (
    <Pressable
      role="button"
      aria-label={spokenParts.join(', ')}
      onPress={() => router.navigate(`/session/${session.id}/interval/${interval.index}`)}
      className="min-h-12 flex-row items-center border-t border-border py-1.5 active:opacity-60"
    >
      <View className={mergeClasses(NAME_COLUMN_CLASS, 'flex-row gap-2')}>
        <View
          className="my-0.5 w-[3px] rounded-sm"
          style={{ backgroundColor: INTERVAL_FILLS[interval.kind] }}
        />
        <View className="flex-1">
          <Text variant="caption" className={mergeClasses('font-bold', emphasisClass)}>
            {title}
          </Text>
          <Text variant="caption" className="text-[11px] leading-[15px]">
            {formatDuration(interval.durationSec)}
            {outcome && (
              <Text
                className={mergeClasses('font-bold text-[11px] leading-[15px]', TEXT_CLASSES[outcome.tone])}
              >
                {' '}
                {outcome.label}
              </Text>
            )}
          </Text>
        </View>
      </View>
      {cells.map(({ title: columnTitle, widthClass, text }) => (
        <NumberText
          key={columnTitle}
          adjustsFontSizeToFit
          value={text}
          size={16}
          className={mergeClasses('text-right', widthClass, emphasisClass)}
        />
      ))}
    </Pressable>
  );
}

export function IntervalTable({ detail: { session, intervals } }: { detail: SessionDetail }) {
  const columns = buildColumns(useUnits());
  const [isExpanded, setIsExpanded] = useState(false);
  if (intervals.length === 0) return null;
  const isCollapsed = !isExpanded && intervals.length > COLLAPSED_ROW_COUNT;

  return (
    <>
      <SectionLabel title="Intervals" note="Tap one for details" />
      <Card className={isCollapsed ? undefined : 'pb-0.5'}>
        <View aria-hidden className="flex-row pb-2.5">
          <Text variant="label" maxFontSizeMultiplier={1.1} className={NAME_COLUMN_CLASS}>
            Interval
          </Text>
          {columns.map(({ title, widthClass }) => (
            <Text
              key={title}
              variant="label"
              maxFontSizeMultiplier={1.1}
              className={mergeClasses('text-right', widthClass)}
            >
              {title}
            </Text>
          ))}
        </View>
        {(isCollapsed ? intervals.slice(0, COLLAPSED_ROW_COUNT) : intervals).map((interval) => (
          <IntervalRow key={interval.id} interval={interval} session={session} columns={columns} />
        ))}
        {isCollapsed && (
          <ShowAllButton
            label={`Show all ${intervals.length} intervals`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}
