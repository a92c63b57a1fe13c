// True on the screens of a running session, where text may barely grow and controls answer at touch-down.
import { createContext, useContext } from 'react';

export const FixedLayoutContext = createContext(false);

export default function useFixedLayout() {
  return useContext(FixedLayoutContext);
}
