// The report's own HTML, shown on request.
import { useState } from 'react';
import HTMLView from 'react-native-htmlview';
import Action from '../../../components/Action.js';
import Panel from '../../../components/Panel.js';
import { reportOf } from '../../../debrief/report.js';
import useColours from '../../../hooks/useColours.js';
import { TEXT } from '../../../i18n/text.js';
import { reportNodeRenderer } from '../utils/reportNodes.js';

const { debrief } = TEXT;

export default function ReportPreview({ session, score, strips }) {
  const [isOpen, setOpen] = useState(false);
  const colours = useColours();
  return (
    <>
      <Action
        testID="preview"
        title={isOpen ? debrief.hidePreview : debrief.preview}
        icon="eye-outline"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Panel testID="report-preview" style={{ borderColor: colours.accent }}>
          <HTMLView
            key={strips[0].width}
            value={reportOf(session, score)}
            renderNode={reportNodeRenderer(strips)}
          />
        </Panel>
      )}
    </>
  );
}
