// The palette for the system's appearance. It comes by context, so one listener serves every component.
import { createContext, useContext } from 'react';
import { PALETTES } from '../constants/palette.js';

export const ColoursContext = createContext(PALETTES.light);

export default function useColours() {
  return useContext(ColoursContext);
}
