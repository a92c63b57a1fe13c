// The 2×5 grid of events, in fixed places.
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Tiles from '../../../components/Tiles.js';
import { GAP, TOUCH_SIZE } from '../../../constants/layout.js';
import { GRID_EVENTS } from '../../../constants/vocabulary.js';
import GridKey from './GridKey.js';

const KEYS = [...GRID_EVENTS, 'END'];

export default function EventGrid() {
  const keyHeight = Math.max(TOUCH_SIZE, Math.round(useSafeAreaFrame().height / 14));
  return (
    <Tiles
      items={KEYS}
      columns={5}
      renderItem={(type) => <GridKey type={type} />}
      style={{ height: 2 * keyHeight + GAP }}
    />
  );
}
