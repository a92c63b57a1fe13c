// The box of a yes-or-no dialog. Whoever shows it decides what it covers.
import { StyleSheet, View } from 'react-native';
import useColours from '../hooks/useColours.js';
import { TEXT } from '../i18n/text.js';
import Action from './Action.js';
import Glyph from './Glyph.js';
import Panel from './Panel.js';
import Row from './Row.js';
import Words from './Words.js';

export default function Question({
  icon,
  title,
  message,
  yes,
  no = TEXT.cancel,
  look = 'destructive',
  onYes,
  onNo,
}) {
  const isDestructive = look === 'destructive';
  return (
    <Panel role="alertdialog" aria-label={title} style={styles.box}>
      <View style={[styles.tile, { backgroundColor: useColours()[isDestructive ? 'badFill' : 'warnFill'] }]}>
        <Glyph name={icon} size={26} tone={isDestructive ? 'bad' : 'warn'} />
      </View>
      <Words kind="title">{title}</Words>
      <Words tone="inkSoft" numberOfLines={0} style={styles.message}>
        {message}
      </Words>
      <Row style={styles.answers}>
        <Action testID="confirm-no" title={no} lines={2} onPress={onNo} style={styles.answer} />
        <Action
          testID="confirm-yes"
          title={yes}
          lines={2}
          look={look}
          onPress={onYes}
          style={styles.answer}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  box: { width: '100%', maxWidth: 400, alignSelf: 'center', alignItems: 'center', borderRadius: 18 },
  tile: { width: 48, height: 48, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  message: { textAlign: 'center' },
  answers: { alignSelf: 'stretch' },
  answer: { flex: 1 },
});
