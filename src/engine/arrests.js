// A session is one or more arrests: Start to ROSC, each Re-arrest to the next ROSC, the last one to End.

/** Each arrest with the events logged in it. `roscMs` is null while it is open. */
export function splitArrests(events) {
  const arrests = [{ startMs: 0, roscMs: null, events: [] }];
  for (const event of events) {
    const arrest = arrests[arrests.length - 1];
    if (arrest.roscMs !== null) {
      if (event.type === 'REARREST') arrests.push({ startMs: event.t, roscMs: null, events: [] });
    } else if (event.type === 'ROSC') arrest.roscMs = event.t;
    else arrest.events.push(event);
  }
  return arrests;
}

export const ofType = (events, ...types) => events.filter((event) => types.includes(event.type));

export const lastOfType = (events, ...types) => events.findLast((event) => types.includes(event.type));

export const phaseOf = (events) =>
  lastOfType(events, 'ROSC', 'REARREST')?.type === 'ROSC' ? 'rosc' : 'live';

/** The latest check that has a rhythm. A check whose sheet was dismissed has none. */
export const lastRhythmCheck = (events) => events.findLast((event) => event.payload.rhythm !== undefined);
