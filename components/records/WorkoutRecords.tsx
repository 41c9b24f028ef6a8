import Trophy from 'lucide-react-native/icons/trophy';

import { openRide } from '@/components/history/openRide';
import { RowGroup } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SpringPressable } from '@/components/ui/SpringPressable';
import type { WorkoutRecord } from '@/src/domain/records';
import { formatCount } from '@/src/utils/format';
import { formatShortDate } from '@/src/utils/formatDate';
import { formatScore, formatScoreParts } from '@/src/utils/formatScore';

function WorkoutRecordRow({ record, todayMs }: { record: WorkoutRecord; todayMs: number }) {
  const { workoutName, score, startedAt, attemptCount, sessionId } = record;
  const details = [formatShortDate(startedAt, todayMs), formatCount(attemptCount, 'attempt')];
  return (
    <SpringPressable
      aria-label={[workoutName, `best ${formatScore(score)}`, ...details].join(', ')}
      onPress={() => openRide(sessionId)}
    >
      <Row
        title={workoutName}
        subtitle={details.join(' · ')}
        accessory={<NumberText {...formatScoreParts(score)} size={24} />}
      />
    </SpringPressable>
  );
}

export function WorkoutRecords({ records, todayMs }: { records: readonly WorkoutRecord[]; todayMs: number }) {
  return (
    <>
      <SectionLabel title="Best by workout" />
      <RowGroup>
        {records.length === 0 && (
          <Row
            icon={Trophy}
            tone="muted"
            title="No scores yet"
            subtitle="Ride every round of a workout without pausing to set one."
          />
        )}
        {records.map((record) => (
          <WorkoutRecordRow key={record.comparisonKey} record={record} todayMs={todayMs} />
        ))}
      </RowGroup>
    </>
  );
}
