// The timeline's geometry on a small phone.
import { simulatedCode } from '../../scripts/lib/simulate.js';
import { outline, timelineOf } from '../../src/debrief/timeline.js';
import { scored } from '../support/recordings.js';

const WIDTH = 301;

test.each([
  [3, 1],
  [40, 8],
])('a %d-minute code takes %d strips, on which a 3 s pause is over 2 px wide', (minutes, count) => {
  const { session, score } = scored(simulatedCode(minutes));
  const strips = timelineOf(session, score, WIDTH);
  expect(strips).toHaveLength(count);
  expect(strips.at(-1).scale.endMs).toBeGreaterThanOrEqual(session.endMs);
  expect(strips[0].scale.x(3000) - strips[0].scale.x(0)).toBeGreaterThan(2);
  const marks = strips.flatMap(({ shapes }) => shapes.filter(({ text }) => text === 'S'));
  expect(marks).toHaveLength(score.shocks.length);
});

test('a moment is outlined on its own strip only', () => {
  const { session, score } = scored(simulatedCode(15));
  const moments = [{ startMs: 400_000, endMs: 410_000 }];
  const strips = timelineOf(session, score, WIDTH);
  expect(strips.map((strip) => outline(strip, moments) !== null)).toEqual([false, true, false]);
});
