// The compression button. It shows whether compressions are going on, and how long the present pause has run.
import { StyleSheet } from 'react-native';
import Control from '../../../components/Control.js';
import Glyph from '../../../components/Glyph.js';
import Words from '../../../components/Words.js';
import { gradePause } from '../../../engine/grades.js';
import useColours from '../../../hooks/useColours.js';
import useReading from '../../../hooks/useReading.js';
import { clock } from '../../../i18n/figures.js';
import { TEXT } from '../../../i18n/text.js';
import { running } from '../../../store/index.js';

const { live } = TEXT;
const LOOKS = {
  waiting: { fill: 'card', edge: 'accent', ink: 'accentInk', icon: 'hand-left-outline' },
  compressing: { fill: 'chart', edge: 'chart', ink: 'onChart', icon: 'heart' },
  paused: { fill: 'warnFill', edge: 'warn', ink: 'warn', icon: 'pause' },
  overTarget: { fill: 'badFill', edge: 'bad', ink: 'bad', icon: 'alert-circle' },
};

function stateOf({ compressing, pausedForMs }) {
  if (compressing) return ['compressing', live.compressing];
  if (pausedForMs === null) return ['waiting', live.waiting];
  return [gradePause(pausedForMs) === 'MET' ? 'paused' : 'overTarget', live.pausedFor(clock(pausedForMs))];
}

export default function CompressionPad() {
  const colours = useColours();
  const [state, words] = useReading(stateOf);
  const { fill, edge, ink, icon } = LOOKS[state];
  return (
    <Control
      testID="compress"
      label={`${live.compress}, ${words}`}
      onPress={running.getState().compress}
      style={[styles.pad, { backgroundColor: colours[fill], borderColor: colours[edge] }]}
    >
      <Glyph name={icon} size={40} tone={ink} />
      <Words kind="figure" tone={ink}>
        {words}
      </Words>
      <Words tone={ink}>{live.compressHint}</Words>
    </Control>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6, borderRadius: 18, borderWidth: 3 },
});
