import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { DataQuery } from '@/src/hooks/useDataQuery';
import { useIsElapsed } from '@/src/hooks/useIsElapsed';
import { useThemeColors } from '@/src/hooks/useTheme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Most queries finish sooner, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 700;

function LoadingView({ subject }: { subject: string }) {
  const colors = useThemeColors();
  const isSlow = useIsElapsed(SPINNER_DELAY_MS);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Loading ${subject}`}
      className="min-h-32 grow items-center justify-center"
    >
      {isSlow && <ActivityIndicator aria-hidden size="large" color={colors.primary} />}
    </View>
  );
}

interface QueryViewProps<Data> {
  query: DataQuery<Data>;
  /** What is loaded, in the rider's words: "your rides". */
  subject: string;
  children: (data: Data) => ReactNode;
}

/** Draws the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, subject, children }: QueryViewProps<Data>) {
  if (query.status === 'ready') return children(query.data);
  if (query.status === 'loading') return <LoadingView subject={subject} />;
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={`Couldn’t load ${subject}`}
      message="Nothing has been lost. Try again, and reopen Squall if this keeps happening."
    >
      <Button label="Try again" onPress={query.retry} />
    </EmptyState>
  );
}
