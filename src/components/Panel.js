// A flat bordered card, with an orange icon and a title if it has them.
import { StyleSheet, View } from 'react-native';
import { BORDER, PANEL_PADDING } from '../constants/layout.js';
import useColours from '../hooks/useColours.js';
import Glyph from './Glyph.js';
import Row from './Row.js';
import Words from './Words.js';

export default function Panel({ icon, title, style, children, ...props }) {
  const colours = useColours();
  return (
    <View
      style={[styles.panel, { backgroundColor: colours.card, borderColor: colours.border }, style]}
      {...props}
    >
      {title && (
        <Row>
          <Glyph name={icon} size={20} tone="accent" />
          <Words kind="title" style={styles.title}>
            {title}
          </Words>
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: 14, borderWidth: BORDER, padding: PANEL_PADDING, gap: 10 },
  title: { flex: 1 },
});
