import type { AppStateMonitor } from '../../../client/src/services/dependencies';
import { createEmitter } from '../../../client/src/services/emitter';

export class FakeAppState implements AppStateMonitor {
  private isActive = true;
  private readonly changes = createEmitter<boolean>();

  readonly onChange = this.changes.subscribe;

  isForeground(): boolean {
    return this.isActive;
  }

  setForeground(isForeground: boolean): void {
    this.isActive = isForeground;
    this.changes.emit(isForeground);
  }
}
