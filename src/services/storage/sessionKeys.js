// Where a session's parts are stored.
import { BOUNCE_MS, SESSION_LIMIT_MS } from '../../constants/guidelines.js';

/** Taps are stored in pages, so that saving one costs the same in the fourth hour as in the first minutes. */
export const PAGE_TAPS = 1000;
const MOST_PAGES = SESSION_LIMIT_MS / BOUNCE_MS / PAGE_TAPS + 1;

/** The parts that are stored whole, each under its own name, once they hold something. */
export const LISTS = ['checklist', 'events'];

export const keyOf = (record, id) => `${record}:${id}`;
export const pageKey = (id, page) => (page === 0 ? `taps:${id}` : `taps:${id}:${page}`);

export const mainKeys = (id) => ['session', 'taps', ...LISTS, 'summary'].map((record) => keyOf(record, id));

/** Every key that the session could have. This needs no read, so it also serves for a damaged session. */
export const allKeys = (id) => [
  ...mainKeys(id),
  ...Array.from({ length: MOST_PAGES - 1 }, (_, i) => pageKey(id, i + 1)),
];
