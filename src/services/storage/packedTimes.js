// Ascending times as text: the steps between them in base 36. A tap takes three characters.

export const packTimes = (times) => times.map((t, i) => (t - (i ? times[i - 1] : 0)).toString(36)).join(' ');

export const PACKED_TIMES = /^[0-9a-z][0-9a-z ]*$/;

export function unpackTimes(text) {
  let t = 0;
  return text.split(' ').map((step) => (t += parseInt(step, 36)));
}
