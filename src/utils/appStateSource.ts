import type { Unsubscribe } from './emitter';

export interface AppStateSource {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
