// Screens change at once: a slide would delay the first tap after Start, and the scorecard after End.
import { createStackNavigator } from '@react-navigation/stack';

export const Stack = createStackNavigator();

export const STACK_OPTIONS = { headerShown: false, animation: 'none', cardStyle: { flex: 1 } };
