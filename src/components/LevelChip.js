// A tinted pill for a level: Critical, Caution, Met or Not assessed.
import { StyleSheet } from 'react-native';
import { lookOf } from '../constants/palette.js';
import useColours from '../hooks/useColours.js';
import { TEXT } from '../i18n/text.js';
import Glyph from './Glyph.js';
import Row from './Row.js';
import Words from './Words.js';

export default function LevelChip({ level, text = TEXT.level[level] }) {
  const { ink, fill, icon } = lookOf(level);
  return (
    <Row gap={3} style={[styles.chip, { backgroundColor: useColours()[fill] }]}>
      <Glyph name={icon} size={13} tone={ink} />
      <Words kind="tag" tone={ink} style={styles.text}>
        {text}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: 12,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  text: { flexShrink: 1 },
});
