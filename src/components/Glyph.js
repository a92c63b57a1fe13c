// An icon. Screen readers skip it unless it has a `label`, for when it says more than the words beside it.
import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import useColours from '../hooks/useColours.js';

export default function Glyph({ name, size = 16, tone = 'ink', label }) {
  const colours = useColours();
  // The box holds the icon's place while its font loads.
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={{ width: size, height: size, justifyContent: 'center' }}
    >
      <Ionicons name={name} size={size} color={colours[tone]} />
    </View>
  );
}
