const resetFunctions: (() => void)[] = [];

/** Mutable state of a mock that returns to `createInitialState()` before each test. */
export function createMockState<State extends object>(createInitialState: () => State): State {
  const state = createInitialState();
  resetFunctions.push(() => Object.assign(state, createInitialState()));
  return state;
}

export function resetMockStates() {
  resetFunctions.forEach((resetState) => resetState());
}

export function addSubscription<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}
