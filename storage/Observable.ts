/** The shape that React's useSyncExternalStore reads. */
export type Subscribable<Value> = {
  subscribe: (listener: () => void) => () => void;
  /** Returns the same object until the value changes. */
  getSnapshot: () => Value;
};

export class ChangeEmitter {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected emitChange(): void {
    for (const listener of this.listeners) {
      listener();
    }
  }
}

export class Observable<Value> extends ChangeEmitter implements Subscribable<Value> {
  private value: Value;

  constructor(initialValue: Value) {
    super();
    this.value = initialValue;
  }

  readonly getSnapshot = (): Value => this.value;

  set(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.emitChange();
    }
  }
}
