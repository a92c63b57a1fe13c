// What shows until storage is open: nothing for the moment it takes, or what is in the way.
import { View } from 'react-native';
import Action from '../../components/Action.js';
import Blank from '../../components/Blank.js';
import useColours from '../../hooks/useColours.js';
import { TEXT } from '../../i18n/text.js';
import { launch } from '../../store/index.js';

export default function OpeningScreen({ stage }) {
  const colours = useColours();
  const { open } = launch.getState();
  if (stage === 'opening') return <View style={{ flex: 1, backgroundColor: colours.page }} />;
  if (stage === 'elsewhere') return <Blank icon="copy-outline" message={TEXT.launch.elsewhere} />;
  return (
    <Blank icon="alert-circle-outline" message={TEXT.launch[stage]}>
      <Action title={TEXT.tryAgain} look="primary" onPress={() => open()} />
      {stage === 'sessionFailed' && (
        <Action title={TEXT.launch.skip} onPress={() => open({ skipRestore: true })} />
      )}
    </Blank>
  );
}
