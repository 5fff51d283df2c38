import * as fc from 'fast-check';

export const PHONE_COUNT = 2;
const MAX_STEP_COUNT = 20;

export const NETWORK_FAULTS = [
  'lost_request',
  'lost_response',
  'delayed_duplicate',
  'reordered_response',
  'server_error',
  'portal_html',
] as const;

/** What happens to one of the requests that the phones have sent. */
export interface Delivery {
  /** Taken modulo the number of waiting requests. */
  requestIndex: number;
  fault: (typeof NETWORK_FAULTS)[number] | null;
  /** Selects among the forms of `fault`, such as the status of the portal's page. */
  variant: number;
}

export type CaregiverAction =
  /** The next clock-in or clock-out, `delayMinutes` after it becomes possible. */
  | { type: 'clock'; delayMinutes: number; distanceMeters: number; forgetsClockOut: boolean }
  | { type: 'note' | 'incident' | 'trip' | 'correction'; visitIndex: number; photoCount: number }
  | { type: 'sync' | 'sign_out' };

export interface StorageFault {
  type: 'terminate_before_write' | 'terminate_after_write' | 'full_disk' | 'read_only_disk';
  /** The storage area whose writes are counted. Null counts all. */
  area: string | null;
  /** The number of counted writes that precede the fault. */
  writeIndex: number;
}

export interface CoordinatorAction {
  type: 'cancel' | 'move' | 'reassign' | 'approve';
  shiftIndex: number;
  offsetMinutes: number;
}

export type EnvironmentAction =
  | { type: 'restart' | 'expire_token' | 'run_timers' | 'release_delayed' }
  | { type: 'clock_jump'; offsetMinutes: number };

export type Step = {
  phoneIndex: number;
  storageFault: StorageFault | null;
  deliveries: Delivery[];
} & (
  | { actor: 'caregiver'; action: CaregiverAction }
  | { actor: 'coordinator'; action: CoordinatorAction }
  | { actor: 'environment'; action: EnvironmentAction }
);

/** A value of `arbitrary` once in `period` times, and otherwise null. */
function createSparseArbitrary<Value>(
  period: number,
  arbitrary: fc.Arbitrary<Value>,
): fc.Arbitrary<Value | null> {
  return fc.oneof(
    { withCrossShrink: true },
    { weight: period - 1, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary },
  );
}

const deliveryArbitrary = fc.record({
  requestIndex: fc.nat(11),
  fault: createSparseArbitrary(4, fc.constantFrom(...NETWORK_FAULTS)),
  variant: fc.nat(5),
});

const storageFaultArbitrary = fc.record({
  type: fc.constantFrom(
    'terminate_before_write',
    'terminate_after_write',
    'full_disk',
    'read_only_disk',
  ),
  area: fc.constantFrom(null, null, null, 'outbox', 'staged', 'cache', 'secure', 'photo'),
  writeIndex: fc.constantFrom(0, 0, 1, 2, 3),
});

const clockArbitrary = fc.record({
  type: fc.constant('clock'),
  delayMinutes: fc.nat(100),
  distanceMeters: fc.nat(300),
  forgetsClockOut: fc.boolean(),
});

const recordArbitrary = fc.record({
  type: fc.constantFrom('note', 'incident', 'trip', 'correction'),
  visitIndex: fc.nat(5),
  photoCount: fc.nat(2),
});

const offsetArbitrary = fc.constantFrom(0, -40, 40, -24 * 60, 24 * 60);

const coordinatorArbitrary = fc.record({
  type: fc.constantFrom('cancel', 'move', 'reassign', 'approve', 'approve'),
  shiftIndex: fc.nat(3),
  // The largest offset moves the shift out of the cache window.
  offsetMinutes: fc.constantFrom(-30, 30, 24 * 60, 60 * 24 * 60),
});

const environmentArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom('run_timers', 'release_delayed', 'expire_token', 'restart'),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('clock_jump'), offsetMinutes: offsetArbitrary }),
  },
);

const commonFields = {
  phoneIndex: fc.constantFrom(0, 0, 1),
  storageFault: createSparseArbitrary(3, storageFaultArbitrary),
  deliveries: fc.array(deliveryArbitrary, { maxLength: 8 }),
};

function createStepArbitrary<Actor extends Step['actor']>(
  weight: number,
  actor: Actor,
  action: fc.Arbitrary<Extract<Step, { actor: Actor }>['action']>,
): fc.WeightedArbitrary<Step> {
  return {
    weight,
    arbitrary: fc.record({
      actor: fc.constant(actor),
      action,
      ...commonFields,
    }) as fc.Arbitrary<Step>,
  };
}

export const sequenceArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary(7, 'caregiver', clockArbitrary),
    createStepArbitrary(4, 'caregiver', recordArbitrary),
    createStepArbitrary(1, 'caregiver', fc.record({ type: fc.constantFrom('sync', 'sign_out') })),
    createStepArbitrary(3, 'coordinator', coordinatorArbitrary),
    createStepArbitrary(5, 'environment', environmentArbitrary),
  ),
  { minLength: 1, maxLength: MAX_STEP_COUNT, size: 'max' },
);
