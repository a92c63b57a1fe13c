import * as fc from 'fast-check';
import { replay } from '../src/engine/replay.js';

const run = (parts) =>
  replay({ scenario: 'VF_PVT', group: 'ADULT', taps: [], events: [], endMs: 400_000, ...parts });
const at = (type, ...times) => ({ events: times.map((t) => ({ t, type })) });

test.each([
  ['LEADER', 60_000, 'MET', 'CAUTION', (t) => at('LEADER', t)],
  ['FIRST_SHOCK', 120_000, 'MET', 'CRITICAL', (t) => at('SHOCK', t)],
  ['FIRST_EPI', 300_000, 'MET', 'CRITICAL', (t) => ({ scenario: 'PEA_ASYS', ...at('EPI', t) })],
  ['EPI_INTERVAL', 179_999, 'CAUTION', 'MET', (t) => at('EPI', 0, t)],
  ['EPI_INTERVAL', 300_000, 'MET', 'CRITICAL', (t) => at('EPI', 0, t)],
  ['PRE_SHOCK_PAUSE', 10_000, 'MET', 'CAUTION', (t) => ({ taps: [0], ...at('SHOCK', t) })],
  ['PRE_SHOCK_PAUSE', 20_000, 'CAUTION', 'CRITICAL', (t) => ({ taps: [0], ...at('SHOCK', t) })],
  ['LONGEST_PAUSE', 10_600, 'MET', 'CAUTION', (endMs) => ({ taps: [0], endMs })],
  ['LONGEST_PAUSE', 20_600, 'CAUTION', 'CRITICAL', (endMs) => ({ taps: [0], endMs })],
  ['CCF', 8250, 'MET', 'CAUTION', (endMs) => ({ taps: [0, 2000, 4000, 6000], endMs })],
  ['CCF', 11_000, 'CAUTION', 'CRITICAL', (endMs) => ({ taps: [0, 2000, 4000, 6000], endMs })],
])('%s changes just after %d ms', (ruleId, limit, upTo, after, parts) => {
  const level = (t) => run(parts(t)).flags.find((flag) => flag.ruleId === ruleId).level;
  expect([limit - 1, limit, limit + 1].map(level)).toEqual([upTo, upTo, after]);
});

test('segments tile the measured time', () => {
  const tiles = (times) => {
    const taps = times.sort((a, b) => a - b);
    const { segments, activeMs, pauseMs } = run({ taps, endMs: 61_000 });
    expect([...segments.map(({ startMs }) => startMs), 61_000]).toEqual([
      taps[0],
      ...segments.map(({ endMs }) => endMs),
    ]);
    expect(activeMs + pauseMs).toBe(61_000 - taps[0]);
  };
  fc.assert(fc.property(fc.array(fc.nat(60_000), { minLength: 1, size: 'medium' }), tiles), { seed: 1 });
});
