// Builds the report and hands it over, one export at a time. A failure leaves the session as it was.
import { useRef, useState } from 'react';
import { reportName, reportOf } from '../../../debrief/report.js';
import { TEXT } from '../../../i18n/text.js';
import { reportFile } from '../../../services/reportFile';

export default function useExport(scored) {
  const [failure, setFailure] = useState(null);
  const isBusy = useRef(false);

  async function exportReport() {
    if (isBusy.current) return;
    isBusy.current = true;
    setFailure(null);
    try {
      const { session, score } = scored;
      await reportFile.share(session.id, reportName(session), reportOf(session, score));
    } catch (error) {
      setFailure(TEXT.debrief.exportFailed(error.message));
    }
    isBusy.current = false;
  }

  return { exportReport, failure };
}
