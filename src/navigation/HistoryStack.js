// The Sessions tab's two screens: the list, and a scorecard.
import { PLACES } from '../constants/places.js';
import HistoryScreen from '../screens/history/HistoryScreen.js';
import ScorecardScreen from '../screens/scorecard/ScorecardScreen.js';
import { history } from '../store/index.js';
import { Stack, STACK_OPTIONS } from './stack.js';

export default function HistoryStack() {
  const id = history.getState().justEnded?.session.id;
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} initialRouteName={id ? PLACES.scorecard : PLACES.history}>
      <Stack.Screen name={PLACES.history} component={HistoryScreen} />
      <Stack.Screen
        name={PLACES.scorecard}
        component={ScorecardScreen}
        initialParams={{ id }}
        getId={({ params }) => params.id}
      />
    </Stack.Navigator>
  );
}
