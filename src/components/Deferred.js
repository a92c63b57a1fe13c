// Draws its children just after everything around it, in slices that leave room for touches.
import { useDeferredValue } from 'react';

export default function Deferred({ children }) {
  return useDeferredValue(true, false) && children;
}
