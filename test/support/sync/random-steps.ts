import fc from 'fast-check';

const FAULTS = ['lostReply', 'timeout', 'unreachable', 'loginPage', 500, 503, 429, 401];

const indexArbitrary = fc.nat(100);

function createStepArbitrary(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const stepArbitrary = fc.oneof(
  createStepArbitrary(4, 'saveRide', { photoCount: fc.nat(2) }),
  createStepArbitrary(1, 'saveRideAgain', { rideIndex: indexArbitrary }),
  createStepArbitrary(2, 'editRide', { rideIndex: indexArbitrary, titleNumber: fc.nat() }),
  createStepArbitrary(1, 'deleteRide', { rideIndex: indexArbitrary }),
  createStepArbitrary(2, 'addPhoto', { rideIndex: indexArbitrary }),
  createStepArbitrary(2, 'deletePhoto', { photoIndex: indexArbitrary }),
  createStepArbitrary(2, 'queuePost', { rideIndex: indexArbitrary }),
  createStepArbitrary(1, 'cancelPost', { postIndex: indexArbitrary }),
  createStepArbitrary(2, 'downloadList'),
  createStepArbitrary(1, 'downloadRide', { rideIndex: indexArbitrary }),
  createStepArbitrary(8, 'advanceTime', { durationMs: fc.constantFrom(50, 150, 250, 450, 1000, 20_000) }),
  createStepArbitrary(2, 'setOnline', { isOnline: fc.constantFrom(true, true, false) }),
  createStepArbitrary(2, 'switchAccount', { accountIndex: fc.nat(1) }),
  createStepArbitrary(2, 'restartApp', { callCount: fc.nat(40) }),
);

/** A run: what the riders and the phone do, and the fault, or null, of each successive request. */
export const runArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
  faults: fc.array(fc.oneof(fc.constant(null), fc.constantFrom(...FAULTS)), { minLength: 10, maxLength: 30 }),
});
