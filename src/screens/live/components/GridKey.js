// One button of the event grid. Shock and the drugs show how many have been logged.
// A key whose action is due is tinted, because a sheet may cover its banner.
import { StyleSheet } from 'react-native';
import Control from '../../../components/Control.js';
import Glyph from '../../../components/Glyph.js';
import Row from '../../../components/Row.js';
import Words from '../../../components/Words.js';
import { BORDER } from '../../../constants/layout.js';
import { groundOf, lookOf } from '../../../constants/palette.js';
import { ofType } from '../../../engine/arrests.js';
import { alertFor, alertLevel } from '../../../engine/live.js';
import useColours from '../../../hooks/useColours.js';
import useReading from '../../../hooks/useReading.js';
import { TEXT } from '../../../i18n/text.js';
import { running } from '../../../store/index.js';

const ICONS = {
  LEADER: 'megaphone-outline',
  COACH: 'people-outline',
  SHOCK: 'flash',
  EPI: 'medical',
  CHECK: 'pulse',
  SWITCH: 'swap-horizontal',
  HT: 'list',
  AMIO: 'flask-outline',
  LIDO: 'beaker-outline',
  END: 'stop-circle-outline',
};
const COUNTED = ['SHOCK', 'EPI', 'AMIO', 'LIDO'];

export default function GridKey({ type }) {
  const colours = useColours();
  const [count, alert] = useReading((reading, { events }) => [
    COUNTED.includes(type) ? ofType(events, type).length : 0,
    alertFor(type, reading),
  ]);
  const level = alert && alertLevel(alert);
  const ink = level && lookOf(level).ink;
  const { askToEnd, logEvent } = running.getState();
  const isEnd = type === 'END';
  const name = TEXT.live.grid[type];

  return (
    <Control
      testID={`log-${type}`}
      label={TEXT.live.gridLabel(TEXT.event[type] ?? name, count, TEXT.live.alert[alert])}
      onPress={isEnd ? askToEnd : () => logEvent(type)}
      style={[styles.key, groundOf(level, colours), isEnd && { borderColor: colours.bad }]}
    >
      <Row gap={3} style={styles.top}>
        <Glyph name={alert ? 'alarm' : ICONS[type]} size={18} tone={isEnd ? 'bad' : (ink ?? 'accent')} />
        {count > 0 && (
          <Words kind="strong" tone={ink ?? 'accentInk'}>
            {count}
          </Words>
        )}
      </Row>
      <Words kind="strong" tone={isEnd ? 'bad' : 'ink'}>
        {name}
      </Words>
    </Control>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10, borderWidth: BORDER },
  top: { height: 22 },
});
