import type { NetworkMonitor } from '../../../client/src/services/dependencies';
import { createEmitter } from '../../../client/src/services/emitter';

/**
 * - `offline`: airplane mode; the device knows that it has no network.
 * - `unreachable`: the device has a network, but no request arrives.
 * - `response_loss`: each request arrives, but its response does not.
 * - `captive_portal`: each request gets a sign-in page with status 200.
 */
export type NetworkCondition = 'online' | 'offline' | 'unreachable' | 'response_loss' | 'captive_portal';

export class FakeNetwork implements NetworkMonitor {
  private condition: NetworkCondition = 'online';
  private readonly connectionChanges = createEmitter<boolean>();
  private readonly conditionChanges = createEmitter<NetworkCondition>();

  readonly onChange = this.connectionChanges.subscribe;
  readonly onConditionChange = this.conditionChanges.subscribe;

  isConnected(): boolean {
    return this.condition !== 'offline';
  }

  getCondition(): NetworkCondition {
    return this.condition;
  }

  setCondition(condition: NetworkCondition): void {
    const wasConnected = this.isConnected();
    this.condition = condition;
    this.conditionChanges.emit(condition);
    if (this.isConnected() !== wasConnected) this.connectionChanges.emit(this.isConnected());
  }
}
