// A control that names a thing and shows the state it is in: a reversible cause, or a checklist item.
import { StyleSheet } from 'react-native';
import { BORDER } from '../../constants/layout.js';
import { groundOf, lookOf } from '../../constants/palette.js';
import useColours from '../../hooks/useColours.js';
import Control from '../Control.js';
import Glyph from '../Glyph.js';
import Row from '../Row.js';
import Words from '../Words.js';

export default function StateTile({ title, state, level, icon, lines = 1, ...props }) {
  const colours = useColours();
  const look = lookOf(level);
  return (
    <Control label={`${title}, ${state}`} style={[styles.tile, groundOf(level, colours)]} {...props}>
      <Words kind="label" numberOfLines={lines} style={styles.title}>
        {title}
      </Words>
      <Row gap={3}>
        <Glyph name={level ? (icon ?? look.icon) : 'ellipse-outline'} size={14} tone={look.ink} />
        <Words kind={level ? 'tag' : 'caption'} tone={look.ink}>
          {state}
        </Words>
      </Row>
    </Control>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 10,
    borderWidth: BORDER,
  },
  title: { textAlign: 'center', paddingHorizontal: 4 },
});
