// Names the stored records that were found damaged, missing or too new at launch.
import { TEXT } from '../i18n/text.js';
import { useHistory } from '../store/index.js';
import Notice from './Notice.js';

export default function StorageFaults() {
  return useHistory((state) => state.faults).map((fault) => (
    <Notice key={fault.record} level="CAUTION">
      {TEXT.storage.fault(fault)}
    </Notice>
  ));
}
