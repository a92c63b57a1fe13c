// Builds the app's stores on a given outside world, which the tests replace.
import { createStore } from 'zustand/vanilla';
import { createArchive } from '../services/storage/archive.js';
import { createHistory } from './history.js';
import { createLaunch } from './launch.js';
import { createPreferences } from './preferences.js';
import { createRunning } from './running.js';

export function createStores({ storage, ...world }) {
  /** Which of 'sessions', 'settings' and 'deletions' cannot be written at present. */
  const saving = createStore(() => ({ failing: [] }));
  const archive = createArchive(storage, (failing) => saving.setState({ failing }));
  const preferences = createPreferences({ ...world, archive });
  const history = createHistory({ ...world, archive });
  const running = createRunning({ ...world, archive, preferences, history });
  const launch = createLaunch({ ...world, archive, preferences, history, running });
  return { archive, saving, preferences, history, running, launch };
}
