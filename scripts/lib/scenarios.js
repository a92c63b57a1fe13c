// Two scripted codes with the faults that a debrief should find, for the screenshots and the browser tests.
import { compressions, seeded, thumb } from './simulate.js';

const at = (sec, type, payload = {}) => ({ t: sec * 1000, type, payload });
const cause = (sec, htCause, htState) => at(sec, 'HT', { htCause, htState });
const rosc = (sec) => [at(sec, 'CHECK', { rhythm: 'ROSC' }), at(sec, 'ROSC')];

/** `turns` are [from, to, rate] in seconds and compressions a minute. */
const tapsFor = (turns, pattern) =>
  thumb(
    turns.flatMap(([from, to, rate]) =>
      compressions({ fromMs: from * 1000, toMs: to * 1000, rate, ...pattern }),
    ),
    seeded(7),
  );

/** Twelve minutes: one slow shock, one compressor too fast, and a late second dose of epinephrine. */
export const REFRACTORY_VF = {
  scenario: 'VF_PVT',
  group: 'ADULT',
  label: 'ICU night shift, run 2',
  endMs: 720_000,
  taps: tapsFor(
    [
      [6, 68, 112],
      [77, 195, 110],
      [210, 328, 133],
      [336, 454, 114],
      [480, 585, 108],
      [593, 690, 111],
    ],
    { set: 30, breakMs: 2700 },
  ),
  events: [
    at(12, 'LEADER'),
    at(31, 'COACH'),
    ...[
      [70, 75],
      [197, 208],
      [330, 334],
      [456, 478],
      [587, 591],
    ].flatMap(([check, shock], i) => [
      at(check, 'CHECK', { rhythm: 'VF' }),
      ...(i > 0 ? [at(check + 2, 'SWITCH')] : []),
      at(shock, 'SHOCK', { joules: 200 }),
    ]),
    at(225, 'EPI'),
    at(350, 'AMIO'),
    cause(400, 'HYPOXIA', 'CONSIDERED'),
    cause(410, 'THROMBOSIS', 'CONSIDERED'),
    at(560, 'EPI'),
    ...rosc(696),
  ].sort((a, b) => a.t - b.t),
};

/** Five minutes of 15:2: an early second dose, a shock in PEA, and a leader named late. */
export const PAEDIATRIC_PEA = {
  scenario: 'PEA_ASYS',
  group: 'PAEDS',
  label: 'Paediatric ward, PEA',
  endMs: 320_000,
  taps: tapsFor(
    [
      [9, 122, 116],
      [134, 250, 96],
      [258, 290, 112],
    ],
    { set: 15, breakMs: 3000 },
  ),
  events: [
    at(5, 'CHECK', { rhythm: 'PEA' }),
    at(74, 'LEADER'),
    at(95, 'EPI'),
    at(124, 'CHECK', { rhythm: 'PEA' }),
    at(127, 'SWITCH'),
    at(131, 'SHOCK', { joules: 50 }),
    cause(160, 'HYPOXIA', 'CONSIDERED'),
    cause(200, 'HYPOXIA', 'TREATED'),
    at(240, 'EPI'),
    at(252, 'CHECK', { rhythm: 'PEA' }),
    at(254, 'SWITCH'),
    ...rosc(295),
  ],
};
