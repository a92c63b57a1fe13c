// A text field with its label above, and its hint or error below.
import { StyleSheet, TextInput, View } from 'react-native';
import { BORDER, TOUCH_SIZE } from '../constants/layout.js';
import useColours from '../hooks/useColours.js';
import useFixedLayout from '../hooks/useFixedLayout.js';
import Words from './Words.js';

export default function Entry({ label, hint, error, errorID, style, ...props }) {
  const colours = useColours();
  const fixed = useFixedLayout();
  return (
    <View style={[styles.entry, style]}>
      <Words kind="label" tone="inkSoft">
        {label}
      </Words>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        maxFontSizeMultiplier={fixed?.textGrowth}
        placeholderTextColor={colours.inkFaint}
        style={[
          styles.input,
          {
            color: colours.ink,
            backgroundColor: colours.input,
            borderColor: error ? colours.bad : colours.border,
          },
        ]}
        {...props}
      />
      {error ? (
        <Words kind="tag" tone="bad" role="alert" testID={errorID}>
          {error}
        </Words>
      ) : (
        hint && (
          <Words kind="caption" tone="inkSoft">
            {hint}
          </Words>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 4 },
  input: { minHeight: TOUCH_SIZE, borderRadius: 8, borderWidth: BORDER, paddingHorizontal: 12, fontSize: 16 },
});
