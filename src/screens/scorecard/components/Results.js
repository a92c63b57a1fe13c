// The rule results and the timeline. Touching a result outlines its moments on the timeline.
import { useState } from 'react';
import { View } from 'react-native';
import Panel from '../../../components/Panel.js';
import Words from '../../../components/Words.js';
import { TEXT } from '../../../i18n/text.js';
import ResultLine from './ResultLine.js';
import Timeline from './Timeline.js';

const { debrief } = TEXT;

export default function Results({ score, strips }) {
  const [chosen, choose] = useState(null);
  return (
    <>
      <Panel icon="ribbon-outline" title={debrief.results}>
        <Words kind="caption" tone="inkSoft">
          {debrief.resultsHint}
        </Words>
        <View>
          {[...score.flags, ...score.notAssessed].map((result, i) => (
            <ResultLine
              key={i}
              result={result}
              strips={strips}
              isChosen={result === chosen}
              onChoose={choose}
            />
          ))}
        </View>
      </Panel>
      <Panel testID="timeline" icon="analytics-outline" title={debrief.timeline}>
        <Timeline strips={strips} result={chosen} />
      </Panel>
    </>
  );
}
