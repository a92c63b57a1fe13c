// What the team did, measured inside each arrest: shocks, doses, the rhythm of checks and switches, causes.
import { CAUSES } from '../constants/vocabulary.js';
import { lastOfType, lastRhythmCheck, ofType, splitArrests } from './arrests.js';
import { countUpTo } from './sorted.js';

/** Each shock with the pauses either side of it and the rhythm last logged before it. */
export function shocksOf(events, track) {
  const arrests = splitArrests(events);
  return ofType(events, 'SHOCK').map((shock, index) => {
    const at = arrests.findIndex((arrest) => arrest.events.includes(shock));
    const taps = track.arrests[at]?.taps ?? [];
    const earlier = arrests[at]?.events.slice(0, arrests[at].events.indexOf(shock)) ?? [];
    const next = countUpTo(taps, shock.t);
    return {
      number: index + 1,
      t: shock.t,
      joules: shock.payload.joules ?? null,
      preMs: next > 0 ? shock.t - taps[next - 1] : null,
      postMs: next < taps.length ? taps[next] - shock.t : null,
      rhythmCheck: lastRhythmCheck(earlier) ?? null,
      lastCheck: lastOfType(earlier, 'CHECK') ?? null,
    };
  });
}

/** Each event of one type, numbered, with the gap from the one before it in its arrest (null for the first). */
export function seriesOf(events, type) {
  const gaps = new Map();
  for (const arrest of splitArrests(events)) {
    ofType(arrest.events, type).forEach((event, i, all) =>
      gaps.set(event, i ? event.t - all[i - 1].t : null),
    );
  }
  return ofType(events, type).map((event, i) => ({
    ...event,
    number: i + 1,
    gapMs: gaps.get(event) ?? null,
  }));
}

/** The stretch from each arrest's last dose of epinephrine to its ROSC or to End. */
export function openEpiGaps(events, endMs) {
  return splitArrests(events).flatMap(({ events: logged, roscMs }) => {
    const dose = lastOfType(logged, 'EPI');
    return dose
      ? [{ startMs: dose.t, endMs: roscMs ?? endMs, closedBy: roscMs === null ? 'End' : 'ROSC' }]
      : [];
  });
}

/** The final state of each reversible cause, and when it was set. */
export function causesOf(events) {
  return CAUSES.map((cause) => {
    const last = events.findLast((event) => event.payload.htCause === cause);
    return { cause, state: last?.payload.htState ?? 'NOT_CONSIDERED', t: last?.t ?? null };
  });
}
