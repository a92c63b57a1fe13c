// The two clocks. The steady one ignores changes to the date, but stops while the phone sleeps.

export const clock = {
  steady: () => performance.now(),
  wall: () => Date.now(),
};
