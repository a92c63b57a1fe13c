// A session's time in whole ms from Start: the steady clock in the foreground, the wall clock while away.

export function createStopwatch(clock) {
  let running = null;
  let stoppedAtSteady = null;

  return {
    isRunning: () => running !== null,

    runFrom(t) {
      running = { t, steady: clock.steady() };
    },

    now: () => running.t + Math.round(clock.steady() - running.steady),

    stop() {
      running = null;
      stoppedAtSteady = clock.steady();
    },

    /**
     * The session's time now, given when it was last alive. If the app has stayed in memory, the steady clock
     * proves a least time away, which matters when the wall clock was set back.
     */
    afterAbsence({ t, wallMs }) {
      const atLeast = stoppedAtSteady === null ? 0 : Math.round(clock.steady() - stoppedAtSteady);
      return t + Math.max(atLeast, clock.wall() - wallMs);
    },
  };
}
