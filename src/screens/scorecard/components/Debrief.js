// The scorecard's content, in the order of a debrief. The overview is drawn first, and the evidence just after.
import { useDeferredValue } from 'react';
import Evidence from './Evidence.js';
import Overview from './Overview.js';

export default function Debrief({ session, score }) {
  const showsEvidence = useDeferredValue(true, false);
  return (
    <>
      <Overview session={session} score={score} />
      {showsEvidence && <Evidence session={session} score={score} />}
    </>
  );
}
