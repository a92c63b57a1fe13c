// One large live figure, tinted by its level, with a word beneath so that the level is not colour alone.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { BORDER } from '../../constants/layout.js';
import { lookOf } from '../../constants/palette.js';
import useColours from '../../hooks/useColours.js';
import Glyph from '../Glyph.js';
import Row from '../Row.js';
import Words from '../Words.js';

function FigureTile({ title, value, caption, level, testID }) {
  const colours = useColours();
  const isRoomy = useSafeAreaFrame().height >= 760;
  const { ink, fill, icon } = lookOf(level);
  const ground = level
    ? { backgroundColor: colours[fill], borderColor: colours[ink] }
    : { backgroundColor: colours.card, borderColor: colours.border };
  return (
    <View accessible style={[styles.tile, isRoomy && styles.roomy, ground]}>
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
        {caption ?? ' '}
      </Words>
    </View>
  );
}

export default memo(FigureTile);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: BORDER,
  },
  roomy: { height: 96 },
  large: { fontSize: 32, lineHeight: 40 },
  long: { fontSize: 24 },
});
