// Finds the browser that the tests, the benchmark and the screenshots run in.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

export function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  );
  return [...onPath, chromium.executablePath()].find(existsSync);
}

export const launchOptions = () => ({ executablePath: findChromium(), args: ['--disable-quic'] });
