// The size of the page. In a browser the safe-area frame misses a resize, and the window's size follows the keyboard.
import { create } from 'zustand';

const measure = () => ({
  width: document.documentElement.clientWidth,
  height: document.documentElement.clientHeight,
});

const useFrame = create(measure);
window.addEventListener('resize', () => useFrame.setState(measure()));

export default useFrame;
