import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HealthSyncStatus } from '@/components/health/HealthSyncStatus';
import { Text } from '@/components/ui/Text';
import type { Session } from '@/src/domain/session';
import { useNowMs } from '@/src/hooks/usePlatform';
import { formatDayAndTime } from '@/src/utils/formatDate';
import { getRideTitle } from '@/src/utils/labels';

const MAX_LARGE_TITLE_LENGTH = 18;

interface RideHeadingProps {
  session: Session;
  /** A label above the title. */
  overline?: string;
  accessory?: ReactNode;
}

export function RideHeading({ session, overline, accessory }: RideHeadingProps) {
  const nowMs = useNowMs();
  const title = getRideTitle(session);
  return (
    <View className="gap-1">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          {overline ? (
            <Text variant="label" className="text-primary">
              {overline}
            </Text>
          ) : null}
          <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'pageTitle'} role="heading">
            {title}
          </Text>
        </View>
        {accessory}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <Text variant="caption">{formatDayAndTime(session.startedAt, nowMs)}</Text>
        <HealthSyncStatus sessionId={session.id} />
      </View>
    </View>
  );
}
