// One large live figure, tinted by its level, with a word beneath so that the level is not colour alone.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../constants/layout.js';
import { groundOf, lookOf } from '../../constants/palette.js';
import useColours from '../../hooks/useColours.js';
import useRunningSizes from '../../hooks/useRunningSizes.js';
import Glyph from '../Glyph.js';
import Row from '../Row.js';
import Words from '../Words.js';

function FigureTile({ title, value, caption, level, testID }) {
  const colours = useColours();
  const { figureHeight, isRoomy } = useRunningSizes();
  const { ink, icon } = lookOf(level);
  return (
    <View accessible style={[styles.tile, { height: figureHeight }, groundOf(level, colours)]}>
      <Row gap={3}>
        {level && <Glyph name={icon} size={14} tone={ink} />}
        <Words kind="tag" tone={ink}>
          {title}
        </Words>
      </Row>
      <Words
        kind="figure"
        tone={level ? ink : 'ink'}
        testID={testID}
        style={value.length > 5 ? styles.long : isRoomy && styles.large}
      >
        {value}
      </Words>
      <Words kind="caption" tone={ink}>
        {caption ?? '\u00a0'}
      </Words>
    </View>
  );
}

export default memo(FigureTile);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: BORDER,
  },
  large: { fontSize: 32, lineHeight: 40 },
  long: { fontSize: 24 },
});
