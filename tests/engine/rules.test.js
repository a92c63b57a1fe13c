// Each rule at its limit and 1 ms either side, and the reasons that it gives.
import {
  check,
  detailOf,
  each,
  event,
  inOrder,
  levelsOf,
  run,
  scored,
  steady,
} from '../support/recordings.js';

const at = (type, ...times) => ({ events: each(type, ...times) });
const PEA = { scenario: 'PEA_ASYS' };
const SLOW_TAPS = [0, 2000, 4000, 6000];
/** Two hundred intervals that last `ms` in all. */
const tapsOver = (ms) => ({ taps: Array.from({ length: 201 }, (_, i) => Math.round((ms * i) / 200)) });
const threeShocks = each('SHOCK', 10_000, 20_000, 30_000);

describe.each([
  ['LEADER', 60_000, 'MET', 'CAUTION', (t) => at('LEADER', t)],
  ['FIRST_SHOCK', 120_000, 'MET', 'CRITICAL', (t) => at('SHOCK', t)],
  ['FIRST_EPI', 300_000, 'MET', 'CRITICAL', (t) => ({ ...PEA, ...at('EPI', t) })],
  ['EPI_INTERVAL', 179_999, 'CAUTION', 'MET', (t) => at('EPI', 0, t)],
  ['EPI_INTERVAL', 300_000, 'MET', 'CRITICAL', (t) => at('EPI', 0, t)],
  ['EPI_INTERVAL', 500_000, 'MET', 'CRITICAL', (endMs) => ({ ...at('EPI', 0, 200_000), endMs })],
  ['EPI_INTERVAL', 300_000, undefined, 'CRITICAL', (t) => ({ events: [event(0, 'EPI'), event(t, 'ROSC')] })],
  ['PRE_SHOCK_PAUSE', 10_000, 'MET', 'CAUTION', (t) => ({ taps: [0], ...at('SHOCK', t) })],
  ['PRE_SHOCK_PAUSE', 20_000, 'CAUTION', 'CRITICAL', (t) => ({ taps: [0], ...at('SHOCK', t) })],
  [
    'PRE_SHOCK_PAUSE',
    10_000,
    'CAUTION',
    'CRITICAL',
    (t) => ({ taps: [0], ...at('SHOCK', t), settings: { preShockMaxSec: 5 } }),
  ],
  ['LONGEST_PAUSE', 10_600, 'MET', 'CAUTION', (endMs) => ({ taps: [0], endMs })],
  ['LONGEST_PAUSE', 20_600, 'CAUTION', 'CRITICAL', (endMs) => ({ taps: [0], endMs })],
  ['CCF', 8250, 'MET', 'CAUTION', (endMs) => ({ taps: SLOW_TAPS, endMs })],
  ['CCF', 11_000, 'CAUTION', 'CRITICAL', (endMs) => ({ taps: SLOW_TAPS, endMs })],
  // 120.5/min rounds up out of the band, and 99.5/min up into it.
  ['RATE', 99_585, 'CAUTION', 'MET', tapsOver],
  ['RATE', 120_603, 'MET', 'CAUTION', tapsOver],
  ['ANTIARRHYTHMIC', 29_999, 'CAUTION', 'MET', (t) => ({ events: inOrder(threeShocks, event(t, 'AMIO')) })],
  ['ANTIARRHYTHMIC', 29_999, 'CAUTION', 'MET', (t) => ({ events: inOrder(threeShocks, event(t, 'LIDO')) })],
  [
    'NON_SHOCKABLE_SHOCK',
    9999,
    'CRITICAL',
    'MET',
    (t) => ({ ...PEA, events: inOrder(check(0, 'PEA'), check(10_000, 'VF'), event(t, 'SHOCK')) }),
  ],
])('%s', (ruleId, limit, upTo, after, parts) => {
  test(`is ${upTo ?? 'not assessed'} up to ${limit} ms and ${after} after it`, () => {
    const levels = [-1, 0, 1, 2].map((off) => levelsOf(run(parts(limit + off)), ruleId)[0]);
    expect(levels).toEqual([upTo, upTo, after, after]);
  });
});

test('what is never done misses its deadline', () => {
  expect(levelsOf(run({}), 'FIRST_SHOCK')).toEqual(['CRITICAL']);
  expect(levelsOf(run(PEA), 'FIRST_EPI')).toEqual(['CRITICAL']);
  expect(levelsOf(run({}), 'LEADER')).toEqual(['CAUTION']);
  expect(levelsOf(run({ events: threeShocks }), 'ANTIARRHYTHMIC')).toEqual(['CAUTION']);
});

test('a cause counts by its final state', () => {
  const levelAfter = (...states) => {
    const events = states.map((htState, t) => event(t, 'HT', { htCause: 'TOXINS', htState }));
    return levelsOf(run({ events }), 'REVERSIBLE_CAUSES')[0];
  };
  expect(levelAfter()).toBe('CAUTION');
  expect(levelAfter('CONSIDERED')).toBe('MET');
  expect(levelAfter('CONSIDERED', 'TREATED')).toBe('MET');
  expect(levelAfter('CONSIDERED', 'TREATED', 'NOT_CONSIDERED')).toBe('CAUTION');
});

test('each mistimed dose is its own flag, and no gap spans a ROSC', () => {
  const result = run({ ...at('EPI', 0, 100_000, 150_000, 500_000), endMs: 500_000 });
  expect(levelsOf(result, 'EPI_INTERVAL')).toEqual(['CRITICAL', 'CAUTION', 'CAUTION']);
  const events = inOrder(each('EPI', 0, 390_000), event(60_000, 'ROSC'), event(380_000, 'REARREST'));
  expect(levelsOf(run({ events }), 'EPI_INTERVAL')).toEqual([]);
});

test('a shock after asystole is critical in a VF scenario too, but not in the next arrest', () => {
  const asystole = check(0, 'ASYSTOLE');
  const levels = (...events) => levelsOf(run({ events: inOrder(...events) }), 'NON_SHOCKABLE_SHOCK');
  expect(levels(asystole, each('SHOCK', 5000, 9000))).toEqual(['CRITICAL', 'CRITICAL']);
  expect(levels(asystole, event(1000, 'ROSC'), event(2000, 'REARREST'), event(5000, 'SHOCK'))).toEqual([]);
});

describe('a shown number never contradicts its flag', () => {
  test.each([
    ['CCF', { taps: SLOW_TAPS, endMs: 8251 }, 'CCF 79 %'],
    ['CCF', { taps: SLOW_TAPS, endMs: 8190, settings: { ccfMet: 0.805 } }, 'CCF 80.5 %'],
    ['LONGEST_PAUSE', { taps: [0], endMs: 10_601 }, 'Hands off for 10.1 s'],
    ['PRE_SHOCK_PAUSE', { taps: [0], ...at('SHOCK', 10_040) }, 'came 10.1 s after'],
    ['FIRST_SHOCK', at('SHOCK', 120_001), 'First shock at 2:00.1;'],
    ['LEADER', at('LEADER', 60_999), 'Leader assigned at 1:01.0;'],
    ['EPI_INTERVAL', at('EPI', 0, 179_999), 'early, 2:59 after'],
    ['EPI_INTERVAL', at('EPI', 0, 300_001), 'late, 5:00.1 after'],
  ])('%s: %#', (ruleId, parts, words) => expect(detailOf(run(parts), ruleId)).toContain(words));
});

test('a flag that an interruption affected gives the figure without it', () => {
  const result = run({
    taps: [...steady(0, 40_000), ...steady(64_000, 80_000)],
    events: each('SHOCK', 63_000),
    interruptions: [{ startMs: 41_000, endMs: 61_000 }],
    endMs: 80_000,
  });
  const note = (figure) => `app interrupted for 20 s of this time. Without that, ${figure}.`;
  expect(detailOf(result, 'CCF')).toContain(note('94 %'));
  expect(detailOf(result, 'LONGEST_PAUSE')).toContain(note('the longest is 3.4 s'));
  expect(detailOf(result, 'PRE_SHOCK_PAUSE')).toContain(note('3.0 s'));
  expect(detailOf(result, 'FIRST_SHOCK')).toContain(note('0:43'));
  expect(detailOf(result, 'RATE')).not.toContain('interrupted');
});

test('a changed target regrades its own rule, and only that rule calls its basis local', () => {
  const { score } = scored({ taps: steady(0, 60_000), endMs: 60_000, settings: { rateMax: 115 } });
  expect(levelsOf(score, 'RATE')).toEqual(['CAUTION']);
  expect(score.flags.filter(({ basis }) => basis.startsWith('Local target'))).toMatchObject([
    { ruleId: 'RATE' },
  ]);
});

test('a changed pause threshold makes the rules on pauses local', () => {
  const { score } = scored({ taps: [0, 4500], endMs: 4500, settings: { pauseThresholdMs: 5000 } });
  expect(score.flags.filter(({ basis }) => basis.startsWith('Local target'))).toMatchObject([
    { ruleId: 'CCF', level: 'MET' },
    { ruleId: 'LONGEST_PAUSE', level: 'MET' },
  ]);
});

test.each([
  [750, 'Mean rate 80/min, too slow;'],
  [400, 'Mean rate 150/min, too fast;'],
])('taps %d ms apart read "%s"', (gapMs, words) => {
  expect(detailOf(run({ taps: steady(0, 30_000, gapMs) }), 'RATE')).toContain(words);
});

test('what was never logged gives the whole absence, and the session without it', () => {
  const result = run({ interruptions: [{ startMs: 30_000, endMs: 630_000 }], endMs: 660_000 });
  for (const ruleId of ['FIRST_SHOCK', 'LEADER']) {
    expect(detailOf(result, ruleId)).toContain(
      'for 10 min of this time. Without that, none was logged in 1:00.',
    );
  }
});

test('an absence among the pauses that ran over is named, though it is not the longest', () => {
  const result = run({
    taps: [0, 18_000, 33_000],
    interruptions: [{ startMs: 19_000, endMs: 33_000 }],
    endMs: 33_000,
  });
  expect(detailOf(result, 'LONGEST_PAUSE')).toMatch(
    /2 pauses ran over.*14 s.*the longest is 17\.4 s and 1 ran over\.$/,
  );
});

test('doses that were on time do not speak for a gap across ROSC', () => {
  const events = inOrder(each('EPI', 60_000, 270_000), event(280_000, 'ROSC'), event(290_000, 'REARREST'));
  const onTime = 'Doses from 1:00 to 4:30 were 3:30 apart within an arrest; target every 3:00–5:00.';
  expect(detailOf(run({ events, endMs: 1_470_000 }), 'EPI_INTERVAL')).toBe(
    `${onTime} The 20:00 from the dose at 4:30 to End spans a ROSC and is not graded.`,
  );
  expect(detailOf(run({ events: [...events, event(300_000, 'EPI')] }), 'EPI_INTERVAL')).toBe(
    `${onTime} The 0:30 from the dose at 4:30 to the next spans a ROSC and is not graded.`,
  );
});
