// The Sessions tab's two screens: the list, and a scorecard.
import { PLACES } from '../constants/places.js';
import { history } from '../store/index.js';
import { SCREENS } from './screens.js';
import { Stack, STACK_OPTIONS } from './stack.js';

export default function HistoryStack() {
  const id = history.getState().justEnded?.session.id;
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} initialRouteName={id ? PLACES.scorecard : PLACES.history}>
      <Stack.Screen name={PLACES.history} getComponent={SCREENS.history} />
      <Stack.Screen
        name={PLACES.scorecard}
        getComponent={SCREENS.scorecard}
        initialParams={{ id }}
        getId={({ params }) => params.id}
      />
    </Stack.Navigator>
  );
}
