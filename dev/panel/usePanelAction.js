import {useState} from 'react';

import {DARK_PALETTE} from '../../src/assets/palette';
import Note from './Note';

/** `runAction(action)` runs an async function. Render `failureNote`, which shows its error. */
export const usePanelAction = () => {
  const [isRunning, setRunning] = useState(false);
  const [failure, setFailure] = useState(null);

  const runAction = async action => {
    setRunning(true);
    setFailure(null);
    await action().catch(setFailure);
    setRunning(false);
  };

  const failureNote = failure && (
    <Note role="alert" color={DARK_PALETTE.warning}>
      {failure.message}
    </Note>
  );
  return {runAction, isRunning, failureNote};
};
