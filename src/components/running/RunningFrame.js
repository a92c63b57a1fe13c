// The frame of Live and Post-ROSC: a top that dialogs may cover, a row of controls, and the bottom third.
// Sizes come from the window alone, so nothing that happens in a session can move them.
import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, PAGE_WIDTH } from '../../constants/layout.js';
import useColours from '../../hooks/useColours.js';
import { FixedLayoutContext } from '../../hooks/useFixedLayout.js';
import { running, useRunning } from '../../store/index.js';
import RunningQuestion from './RunningQuestion.js';
import StayAwake from './StayAwake.js';

export const FRAME_PADDING = 8;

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
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const inForeground = useRunning((state) => state.inForeground);
  useEffect(holdBack, []);

  return (
    <FixedLayoutContext value>
      <View style={[styles.screen, { backgroundColor: useColours().page }]}>
        <View
          style={[
            styles.column,
            { paddingTop: insets.top + GAP, paddingBottom: Math.max(insets.bottom, GAP) },
          ]}
        >
          <View style={styles.top}>
            {children}
            <RunningQuestion />
          </View>
          {controls}
          <View style={{ height: Math.round(height / 3 - insets.bottom / 2) }}>{bottom}</View>
        </View>
      </View>
      {/* A browser drops its wake lock with the page hidden, so it is taken anew on each return. */}
      {inForeground && <StayAwake />}
    </FixedLayoutContext>
  );
}

const styles = StyleSheet.create({
  screen: { height: '100%' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: FRAME_PADDING,
    gap: GAP + 2,
  },
  top: { flex: 1, gap: GAP, overflow: 'hidden' },
});
