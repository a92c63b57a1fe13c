// One of the debrief's tables in its card.
import Panel from '../../../components/Panel.js';
import Words from '../../../components/Words.js';
import Table from './Table.js';

const ICONS = {
  pauses: 'pause-circle-outline',
  turns: 'people-outline',
  shocks: 'flash-outline',
  doses: 'medical-outline',
  checks: 'pulse-outline',
  switches: 'swap-horizontal-outline',
  causes: 'list-outline',
  checklist: 'checkbox-outline',
  targets: 'options-outline',
};

export default function TablePanel({ name, title, empty, note, ...table }) {
  const isEmpty = table.rows.length === 0;
  return (
    <Panel testID={`table-${name}`} icon={ICONS[name]} title={title}>
      {isEmpty ? <Words tone="inkSoft">{empty}</Words> : <Table {...table} />}
      {!isEmpty && note && (
        <Words kind="caption" tone="inkSoft">
          {note}
        </Words>
      )}
    </Panel>
  );
}
