// Browser tabs share one storage, so only the tab that holds this lock may open it.

const LOCK = 'mock-code-timer';

/** Resolves once this tab holds the lock, which it keeps until it closes. Calls `onWaiting` if another has it. */
export function becomeSoleInstance(onWaiting) {
  return new Promise((resolve, reject) => {
    // A reload waits a moment for the page before it to let go, which is not worth a message.
    const timer = setTimeout(onWaiting, 300);
    const holdForever = () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK, holdForever).catch(reject);
  });
}
