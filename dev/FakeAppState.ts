import type { AppStateSource } from '@/src/utils/appStateSource';
import { createEmitter } from '@/src/utils/emitter';

export class FakeAppState implements AppStateSource {
  private isInForeground = true;
  private readonly changes = createEmitter<boolean>();

  isForeground = (): boolean => this.isInForeground;

  subscribe = this.changes.subscribe;

  getListenerCount = this.changes.getListenerCount;

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  }
}
