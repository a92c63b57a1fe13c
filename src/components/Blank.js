// What stands in for a screen's content when there is none: an icon, one line, and what to do next.
import { StyleSheet, View } from 'react-native';
import useColours from '../hooks/useColours.js';
import Glyph from './Glyph.js';
import Words from './Words.js';

export default function Blank({ icon, message, children }) {
  return (
    <View style={[styles.blank, { backgroundColor: useColours().page }]}>
      <Glyph name={icon} size={32} tone="inkFaint" />
      <Words tone="inkSoft" style={styles.message}>
        {message}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
  message: { textAlign: 'center' },
});
