// The width inside a panel on a page, known at the first render so that a chart needs no layout pass.
import { useWindowDimensions } from 'react-native';
import { BORDER, PAGE_PADDING, PAGE_WIDTH, PANEL_PADDING } from '../../../constants/layout.js';

export default function usePanelWidth() {
  return Math.min(useWindowDimensions().width, PAGE_WIDTH) - 2 * (PAGE_PADDING + PANEL_PADDING + BORDER);
}
