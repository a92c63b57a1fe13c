// The 2×5 grid of events, in fixed places.
import Tiles from '../../../components/Tiles.js';
import { GRID_EVENTS } from '../../../constants/vocabulary.js';
import useRunningSizes from '../../../hooks/useRunningSizes.js';
import GridKey from './GridKey.js';

const KEYS = [...GRID_EVENTS, 'END'];

export default function EventGrid() {
  const { gridHeight } = useRunningSizes();
  return (
    <Tiles
      items={KEYS}
      columns={5}
      renderItem={(type) => <GridKey type={type} />}
      style={{ height: gridHeight }}
    />
  );
}
