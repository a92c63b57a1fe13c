// The stores on the real device, and a hook for each.
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { clock } from '../services/clock.js';
import { haptics } from '../services/haptics.js';
import { reportFile } from '../services/reportFile';
import { becomeSoleInstance } from '../services/soleInstance';
import { deviceStorage } from '../services/storage/deviceStorage.js';
import { createStores } from './createStores.js';

export const { saving, preferences, history, running, launch } = createStores({
  storage: deviceStorage,
  appVersion: Constants.expoConfig.version,
  newId: randomUUID,
  becomeSoleInstance,
  clock,
  haptics,
  reportFile,
});

export const useSaving = (select) => useStore(saving, select);
export const usePreferences = (select) => useStore(preferences, select);
export const useHistory = (select) => useStore(history, select);
export const useRunning = (select) => useStore(running, select);
export const useLaunch = (select) => useStore(launch, select);
