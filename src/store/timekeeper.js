// Keeps time for the running session: its ticks, its absences and the 4-hour limit.
import { LONG_ABSENCE_MS, SESSION_LIMIT_MS } from '../constants/guidelines.js';
import { addAbsence, endAtLastActivity, endSession, lastActivityOf } from '../engine/log.js';
import { createStopwatch } from '../services/stopwatch.js';

export const lastAliveOf = (session) => Math.max(session.alive.t, lastActivityOf(session));

/**
 * `current()` gives the session. `update(session, t)` saves and shows it, and returns the time at which it next
 * needs showing. `finish(session)` takes it once it has ended. `onLongAbsence(awayMs)` asks the facilitator.
 */
export function createTimekeeper({ clock, current, update, finish, onLongAbsence }) {
  const stopwatch = createStopwatch(clock);
  let timer;

  const aliveAt = (session, t) => ({ ...session, alive: { t, wallMs: clock.wall() } });

  function stop() {
    clearTimeout(timer);
    stopwatch.stop();
  }

  /** Timers only prompt a fresh reading of the clock. Nothing counts them. */
  function beat(session, t) {
    const nextMs = update(aliveAt(session, t), t);
    timer = setTimeout(tick, Math.min(nextMs, (Math.floor(t / 1000) + 1) * 1000) - t);
  }

  function tick() {
    const t = stamp();
    if (t !== null) beat(current(), t);
  }

  function comeBack({ ask }) {
    if (stopwatch.isRunning()) return;
    const session = current();
    const leftMs = lastAliveOf(session);
    const t = Math.max(leftMs, stopwatch.afterAbsence(session.alive));
    if (t >= SESSION_LIMIT_MS) finish(endAtLastActivity(session, 'LIMIT_WHILE_AWAY'));
    else if (ask && t - leftMs > LONG_ABSENCE_MS) onLongAbsence(t - leftMs);
    else {
      stopwatch.runFrom(t);
      beat(addAbsence(session, leftMs, t), t);
    }
  }

  /** The time of a touch, which also proves that the app is back. Null if the session has just reached its limit. */
  function stamp() {
    comeBack({ ask: false });
    if (!stopwatch.isRunning()) return null;
    const t = stopwatch.now();
    if (t < SESSION_LIMIT_MS) return t;
    finish(endSession(current(), SESSION_LIMIT_MS, 'LIMIT'));
    return null;
  }

  return {
    stamp,
    stop,
    comeBack,
    isRunning: stopwatch.isRunning,

    start() {
      stopwatch.runFrom(0);
      beat(current(), 0);
    },

    leave() {
      const t = stopwatch.isRunning() ? stamp() : null;
      if (t === null) return;
      stop();
      update(aliveAt(current(), t), t);
    },
  };
}
