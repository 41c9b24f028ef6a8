import { useEffect, useState } from 'react';

import type { DataTopic } from '@/src/services/dataChanges';

import { useApp } from './useApp';

export type DataQuery<Data> =
  { status: 'loading' } | { status: 'error'; retry: () => void } | { status: 'ready'; data: Data };

const LOADING = { status: 'loading' } as const;

/**
 * Runs `loadData`, and runs it again when one of `topics` changes; the previous data stays on screen meanwhile.
 * A new `loadData` starts from `loading`, so memoize it, and declare `topics` outside the component.
 */
export function useDataQuery<Data>(
  loadData: () => Promise<Data>,
  topics: readonly DataTopic[],
): DataQuery<Data> {
  const { dataChanges } = useApp();
  const [result, setResult] = useState<{ source: typeof loadData; query: DataQuery<Data> } | null>(null);

  useEffect(() => {
    let latestRunId = 0;

    async function runQuery() {
      const runId = (latestRunId += 1);
      const query = await loadData().then<DataQuery<Data>, DataQuery<Data>>(
        (data) => ({ status: 'ready', data }),
        () => ({ status: 'error', retry: () => void runQuery() }),
      );
      if (runId === latestRunId) setResult({ source: loadData, query });
    }

    void runQuery();
    const unsubscribe = dataChanges.subscribe((topic) => {
      if (topics.includes(topic)) void runQuery();
    });
    return () => {
      latestRunId += 1;
      unsubscribe();
    };
  }, [dataChanges, loadData, topics]);

  return result?.source === loadData ? result.query : LOADING;
}
