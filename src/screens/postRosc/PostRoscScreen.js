// After ROSC: the checklist, Re-arrest and Finish. The bottom third holds no control, because the thumb that was
// tapping compressions may land there once more.
import { StyleSheet, View } from 'react-native';
import Action from '../../components/Action.js';
import Row from '../../components/Row.js';
import RunningFrame from '../../components/running/RunningFrame.js';
import UndoBar from '../../components/running/UndoBar.js';
import Tiles from '../../components/Tiles.js';
import Words from '../../components/Words.js';
import { TOUCH_SIZE } from '../../constants/layout.js';
import { CHECKLIST } from '../../constants/vocabulary.js';
import { TEXT } from '../../i18n/text.js';
import { running } from '../../store/index.js';
import CareItem from './components/CareItem.js';
import RoscFigures from './components/RoscFigures.js';

const { postRosc } = TEXT;

export default function PostRoscScreen() {
  const { rearrest, finishAfterRosc } = running.getState();
  const controls = (
    <Row>
      <Action
        testID="rearrest"
        title={postRosc.rearrest}
        icon="pulse"
        look="risky"
        onPress={rearrest}
        style={styles.fill}
      />
      <Action
        testID="finish"
        title={postRosc.finish}
        icon="flag"
        look="primary"
        onPress={finishAfterRosc}
        style={styles.fill}
      />
    </Row>
  );
  return (
    <RunningFrame controls={controls} bottom={<RoscFigures />}>
      <View style={styles.header}>
        <Words kind="page" style={styles.title}>
          {postRosc.title}
        </Words>
        <View style={styles.toast}>
          <UndoBar />
        </View>
      </View>
      <Tiles
        items={CHECKLIST}
        columns={3}
        renderItem={(item) => <CareItem item={item} />}
        style={styles.fill}
      />
    </RunningFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { height: TOUCH_SIZE, justifyContent: 'center' },
  title: { paddingLeft: 6 },
  toast: { position: 'absolute', top: 0, right: 0, width: 170 },
});
