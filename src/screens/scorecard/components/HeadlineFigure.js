// A metric card for CCF or mean rate: its title, its level, the figure and, for a fraction, a bar.
import { StyleSheet, View } from 'react-native';
import LevelChip from '../../../components/LevelChip.js';
import Panel from '../../../components/Panel.js';
import Row from '../../../components/Row.js';
import Words from '../../../components/Words.js';
import { lookOf } from '../../../constants/palette.js';
import useColours from '../../../hooks/useColours.js';
import { TEXT } from '../../../i18n/text.js';

export default function HeadlineFigure({ title, value, unit, level, share, target, testID }) {
  const colours = useColours();
  const { ink } = lookOf(level);
  return (
    <Panel accessible style={styles.card}>
      <Row gap={2} style={styles.top}>
        <Words kind="label">{title}</Words>
        {level && <LevelChip level={level} />}
      </Row>
      <Words testID={testID} kind={value === null ? 'strong' : 'figure'} tone={ink}>
        {value ?? TEXT.debrief.notMeasured}
        {value !== null && <Words kind="label" tone="inkSoft">{` ${unit}`}</Words>}
      </Words>
      {share ? (
        <View style={[styles.track, { backgroundColor: colours.border }]}>
          <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colours[ink] }]} />
        </View>
      ) : (
        <Words kind="caption" tone="inkSoft">
          {target}
        </Words>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2, padding: 10 },
  top: { flexWrap: 'wrap', justifyContent: 'space-between' },
  track: { height: 6, marginTop: 5, borderRadius: 3 },
  bar: { height: 6, borderRadius: 3 },
});
