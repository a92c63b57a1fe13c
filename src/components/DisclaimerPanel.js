// The education-only statement.
import { TEXT } from '../i18n/text.js';
import Panel from './Panel.js';
import Words from './Words.js';

export default function DisclaimerPanel() {
  return (
    <Panel icon="school-outline" title={TEXT.disclaimer.title}>
      <Words>{TEXT.disclaimer.statement}</Words>
      <Words tone="inkSoft">{TEXT.disclaimer.privacy}</Words>
    </Panel>
  );
}
