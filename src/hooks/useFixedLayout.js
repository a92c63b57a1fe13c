// On the screens of a running session, text may barely grow and controls answer at touch-down.
// There this gives `{ textGrowth }`, and elsewhere null.
import { createContext, useContext } from 'react';

export const FixedLayoutContext = createContext(null);

export default function useFixedLayout() {
  return useContext(FixedLayoutContext);
}
