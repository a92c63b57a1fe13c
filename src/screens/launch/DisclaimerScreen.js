// The education-only statement, at first launch and after each update.
import Action from '../../components/Action.js';
import DisclaimerPanel from '../../components/DisclaimerPanel.js';
import Page from '../../components/Page.js';
import { TEXT } from '../../i18n/text.js';
import { launch } from '../../store/index.js';

export default function DisclaimerScreen() {
  return (
    <Page title={TEXT.appName}>
      <DisclaimerPanel />
      <Action
        testID="disclaimer-accept"
        title={TEXT.disclaimer.accept}
        look="primary"
        onPress={launch.getState().acceptDisclaimer}
      />
    </Page>
  );
}
