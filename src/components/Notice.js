// A tinted message with an icon, announced when it appears.
import { StyleSheet } from 'react-native';
import { lookOf } from '../constants/palette.js';
import useColours from '../hooks/useColours.js';
import Glyph from './Glyph.js';
import Row from './Row.js';
import Words from './Words.js';

export default function Notice({ level = 'CRITICAL', children, ...props }) {
  const { ink, fill, icon } = lookOf(level);
  return (
    <Row role="alert" style={[styles.notice, { backgroundColor: useColours()[fill] }]} {...props}>
      <Glyph name={icon} tone={ink} />
      <Words kind="label" tone={ink} style={styles.text}>
        {children}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 10, paddingHorizontal: 10, paddingVertical: 7 },
  text: { flex: 1 },
});
