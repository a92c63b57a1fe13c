// The frame of Live and Post-ROSC: a top that dialogs may cover, a row of controls, and the bottom third.
import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { GAP, SECTION_GAP } from '../../constants/layout.js';
import useColours from '../../hooks/useColours.js';
import { FixedLayoutContext } from '../../hooks/useFixedLayout.js';
import useRunningSizes from '../../hooks/useRunningSizes.js';
import { running, useRunning } from '../../store/index.js';
import RunningQuestion from './RunningQuestion.js';
import StayAwake from './StayAwake.js';

/** Android's Back closes a sheet, and never leaves the session. */
function holdBack() {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    running.getState().closeSheet();
    return true;
  });
  return () => subscription.remove();
}

export default function RunningFrame({ controls, bottom, children }) {
  const { width, paddingTop, paddingBottom, bottomHeight } = useRunningSizes();
  const inForeground = useRunning((state) => state.inForeground);
  useEffect(holdBack, []);

  return (
    <FixedLayoutContext value>
      <View style={[styles.screen, { backgroundColor: useColours().page }]}>
        <View style={[styles.column, { width, paddingTop, paddingBottom }]}>
          <View style={styles.top}>
            {children}
            <RunningQuestion />
          </View>
          {controls}
          <View style={{ height: bottomHeight }}>{bottom}</View>
        </View>
      </View>
      {/* A browser drops its wake lock with the page hidden, so it is taken anew on each return. */}
      {inForeground && <StayAwake />}
    </FixedLayoutContext>
  );
}

const styles = StyleSheet.create({
  screen: { height: '100%' },
  column: { flex: 1, alignSelf: 'center', gap: SECTION_GAP },
  top: { flex: 1, gap: GAP, overflow: 'hidden' },
});
