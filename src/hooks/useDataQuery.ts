import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import type { DataTopic } from '@/src/services/dataChanges';
import type { CancelTimer } from '@/src/utils/clock';

import { useApp } from './useApp';

export type DataQuery<Data> =
  { status: 'loading' } | { status: 'error'; retry: () => void } | { status: 'ready'; data: Data };

const LOADING = { status: 'loading' } as const;

/** A covered screen waits this long to reload, so that it does not delay the screen that the rider sees. */
const COVERED_RELOAD_DELAY_MS = 1000;

/**
 * Runs `loadData`, and runs it again when one of `topics` changes; the previous data stays on screen meanwhile.
 * A new `loadData` starts from `loading`, so memoize it, and declare `topics` outside the component.
 */
export function useDataQuery<Data>(
  loadData: () => Promise<Data>,
  topics: readonly DataTopic[],
): DataQuery<Data> {
  const { dataChanges, clock } = useApp();
  const navigation = useNavigation();
  const [result, setResult] = useState<{ source: typeof loadData; query: DataQuery<Data> } | null>(null);

  useEffect(() => {
    let latestRunId = 0;
    let cancelDelayedRun: CancelTimer | null = null;

    async function runQuery() {
      cancelDelayedRun?.();
      cancelDelayedRun = null;
      const runId = (latestRunId += 1);
      const query = await loadData().then<DataQuery<Data>, DataQuery<Data>>(
        (data) => ({ status: 'ready', data }),
        () => ({ status: 'error', retry: () => void runQuery() }),
      );
      if (runId === latestRunId) setResult({ source: loadData, query });
    }

    void runQuery();
    const unsubscribe = dataChanges.subscribe((topic) => {
      if (!topics.includes(topic)) return;
      if (navigation.isFocused()) void runQuery();
      else cancelDelayedRun ??= clock.startTimer(() => void runQuery(), COVERED_RELOAD_DELAY_MS);
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (cancelDelayedRun) void runQuery();
    });
    return () => {
      latestRunId += 1;
      cancelDelayedRun?.();
      removeFocusListener();
      unsubscribe();
    };
  }, [dataChanges, clock, navigation, loadData, topics]);

  return result?.source === loadData ? result.query : LOADING;
}
