// Everything below the overview: the results, the timeline, the tables, the log and the report's preview.
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import LogLine from '../../../components/LogLine.js';
import Panel from '../../../components/Panel.js';
import Words from '../../../components/Words.js';
import { describeLog } from '../../../debrief/eventLog.js';
import { tablesOf } from '../../../debrief/tables.js';
import { timelineOf } from '../../../debrief/timeline.js';
import { TEXT } from '../../../i18n/text.js';
import usePanelWidth from '../hooks/usePanelWidth.js';
import ReportPreview from './ReportPreview.js';
import Results from './Results.js';
import TablePanel from './TablePanel.js';

const { debrief } = TEXT;
const panels = (tables) => tables.map(({ key, ...table }) => <TablePanel key={key} name={key} {...table} />);

function Evidence({ session, score }) {
  const width = usePanelWidth();
  const strips = useMemo(() => timelineOf(session, score, width), [session, score, width]);
  const log = describeLog(session);
  const { beforeLog, afterLog } = tablesOf(session, score, log);

  return (
    <>
      <Results score={score} strips={strips} />
      {panels(beforeLog)}
      <Panel testID="event-log" icon="document-text-outline" title={debrief.log}>
        <View>
          {log.map(({ key, ...line }) => (
            <LogLine key={key} {...line} />
          ))}
          {log.length === 0 && <Words tone="inkSoft">{debrief.logEmpty}</Words>}
        </View>
      </Panel>
      {panels(afterLog)}
      <ReportPreview session={session} score={score} strips={strips} />
    </>
  );
}

export default memo(Evidence);
