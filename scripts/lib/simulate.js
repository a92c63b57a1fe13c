// Simulated codes and thumbs, for the tests, the benchmark and the screenshots. The same seed gives the same code.

/** Numbers in [0, 1) from a 32-bit linear congruential generator. */
export function seeded(seed) {
  let state = Math.imul(seed + 1, 2654435761);
  return () => ((state = Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

export const PATTERNS = {
  continuous: { set: 200, breakMs: 6000 },
  '30:2': { set: 30, breakMs: 4000 },
  '15:2': { set: 15, breakMs: 3500 },
};

/** The true times of compressions: sets at a steady rate, with a break for breaths or a check between them. */
export function compressions({ fromMs = 0, toMs, rate, set = Infinity, breakMs = 0 }) {
  const times = [];
  for (let t = fromMs; t <= toMs; t += 60_000 / rate + (times.length % set === 0 ? breakMs : 0)) {
    times.push(Math.round(t));
  }
  return times;
}

/** What a thumb makes of them: 40 ms of normal jitter, 2 % missed, 1 % doubled within 60 to 300 ms. */
export function thumb(times, random) {
  const jitter = () => 40 * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  return times
    .flatMap((t) => {
      if (random() < 0.02) return [];
      const tap = t + jitter();
      return random() < 0.01 ? [tap, tap + 60 + 240 * random()] : [tap];
    })
    .map((t) => Math.max(0, Math.round(t)))
    .sort((a, b) => a - b);
}

/** A code of two-minute cycles of 30:2, each ending in a check. Twenty minutes has about 2,000 taps. */
export function simulatedCode(minutes, seed = 1) {
  const random = seeded(seed);
  const endMs = minutes * 60_000;
  const hands = [];
  const events = [];
  const log = (t, type, payload = {}) => t < endMs && events.push({ t: Math.round(t), type, payload });

  log(8000, 'LEADER');
  log(21_000, 'COACH');
  for (let cycle = 0, fromMs = 4000; fromMs < endMs; cycle += 1) {
    const toMs = fromMs + 106_000 + 8000 * random();
    const rate = 112 + 12 * random();
    hands.push(...compressions({ fromMs, toMs: Math.min(toMs, endMs - 1000), rate, set: 30, breakMs: 2400 }));
    if (cycle % 2 === 1) log(fromMs + 20_000, 'EPI');
    if (cycle === 3) log(fromMs + 30_000, 'AMIO');
    if (cycle === 2) log(fromMs + 40_000, 'HT', { htCause: 'HYPOXIA', htState: 'CONSIDERED' });
    const shockMs = toMs + 4000 + 8000 * random();
    log(toMs + 1000, 'CHECK', { rhythm: 'VF' });
    log(toMs + 2500, 'SWITCH');
    log(shockMs, 'SHOCK', { joules: 200 });
    fromMs = shockMs + 1500;
  }
  return { scenario: 'VF_PVT', group: 'ADULT', taps: thumb(hands, random), events, endMs };
}
