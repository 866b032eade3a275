/** A monotonic clock; the simulation advances by the difference between two readings. */
export const createClock = () => ({ getTimeMs: () => performance.now() });
