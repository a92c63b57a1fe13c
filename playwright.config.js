import { launchOptions } from './scripts/lib/chromium.js';
import { PHONE } from './scripts/lib/facilitator.js';

export default {
  testDir: 'tests/browser',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions() },
};
