import type { StoreApi } from 'zustand/vanilla';

/** A Zustand store as its owner publishes it: readable and observable, but not writable. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
