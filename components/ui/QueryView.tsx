import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { DataQuery } from '@/src/hooks/useDataQuery';
import { useThemeColors } from '@/src/hooks/useTheme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryViewProps<Data> {
  query: DataQuery<Data>;
  /** What is loaded, in the rider's words: "your rides". */
  subject: string;
  children: (data: Data) => ReactNode;
}

/** Draws the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, subject, children }: QueryViewProps<Data>) {
  const colors = useThemeColors();
  if (query.status === 'ready') return children(query.data);
  if (query.status === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={`Loading ${subject}`}
        className="grow items-center justify-center py-12"
      >
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      </View>
    );
  }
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
