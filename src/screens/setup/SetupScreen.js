// Chooses the scenario and starts a session.
import { useState } from 'react';
import Action from '../../components/Action.js';
import Entry from '../../components/Entry.js';
import Page from '../../components/Page.js';
import Panel from '../../components/Panel.js';
import StorageFaults from '../../components/StorageFaults.js';
import Words from '../../components/Words.js';
import { LABEL_LIMIT } from '../../constants/guidelines.js';
import { GROUPS, SCENARIOS } from '../../constants/vocabulary.js';
import { TEXT } from '../../i18n/text.js';
import { running } from '../../store/index.js';
import Chooser from './components/Chooser.js';

const { setup } = TEXT;

export default function SetupScreen() {
  const [scenario, setScenario] = useState(SCENARIOS[0]);
  const [group, setGroup] = useState(GROUPS[0]);
  const [label, setLabel] = useState('');
  const start = () => running.getState().start({ scenario, group, label });

  return (
    <Page
      title={setup.title}
      footer={<Action testID="setup-start" title={setup.start} icon="play" look="primary" onPress={start} />}
    >
      <StorageFaults />
      <Panel icon="clipboard-outline" title={setup.card}>
        <Chooser
          testID="setup-scenario"
          label={setup.scenario}
          names={TEXT.scenario}
          value={scenario}
          setValue={setScenario}
        />
        <Chooser
          testID="setup-group"
          label={setup.group}
          names={TEXT.group}
          value={group}
          setValue={setGroup}
        />
        <Entry
          testID="setup-label"
          label={setup.label}
          placeholder={setup.labelExample}
          hint={setup.labelHint(label.length, LABEL_LIMIT)}
          maxLength={LABEL_LIMIT}
          value={label}
          onChangeText={setLabel}
        />
      </Panel>
      <Words tone="inkSoft">{setup.howTo}</Words>
    </Page>
  );
}
