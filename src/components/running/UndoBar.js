// The toast that confirms the last event and offers Undo.
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../constants/layout.js';
import { lookOf } from '../../constants/palette.js';
import useColours from '../../hooks/useColours.js';
import useLogLines from '../../hooks/useLogLines.js';
import { useRunning } from '../../store/index.js';
import Glyph from '../Glyph.js';
import Row from '../Row.js';
import Words from '../Words.js';
import UndoAction from './UndoAction.js';

export default function UndoBar() {
  const colours = useColours();
  // An open sheet has Undo in its own header.
  const event = useRunning((state) => (state.sheet ? undefined : state.undoable?.event));
  // The pressed look and the haptic tap answer the touch. This follows them, in slices.
  const line = useDeferredValue(useLogLines().find((each) => event && each.event === event));
  if (!line) return null;

  const { ink, fill, icon } = lookOf(line.caution ? 'CAUTION' : 'MET');
  return (
    <Row style={[styles.bar, { backgroundColor: colours[fill] }]}>
      <Glyph name={icon} tone={ink} />
      <View role="status" aria-live="polite" style={styles.text}>
        <Words kind="strong" tone={ink}>
          {line.text}
        </Words>
        {line.caution && (
          <Words kind="tag" tone={ink}>
            {line.caution}
          </Words>
        )}
      </View>
      <UndoAction />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_SIZE, borderRadius: 10, paddingLeft: 10 },
  text: { flex: 1 },
});
