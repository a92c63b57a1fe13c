// A value in its level's colour, with the level's icon. Without a level it is plain text.
import { StyleSheet } from 'react-native';
import Glyph from '../../../components/Glyph.js';
import Row from '../../../components/Row.js';
import Words from '../../../components/Words.js';
import { lookOf } from '../../../constants/palette.js';
import { TEXT } from '../../../i18n/text.js';

export default function GradedText({ text, level, ...props }) {
  if (!level) return <Words {...props}>{text}</Words>;
  const { ink, icon } = lookOf(level);
  return (
    <Row gap={2}>
      <Glyph
        name={icon}
        size={14}
        tone={ink}
        label={text === TEXT.level[level] ? undefined : TEXT.level[level]}
      />
      <Words {...props} kind="strong" tone={ink} style={styles.text}>
        {text}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
