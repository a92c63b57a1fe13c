// Takes back the last event. It is only there while that can be done.
import { TEXT } from '../../i18n/text.js';
import { running, useRunning } from '../../store/index.js';
import Action from '../Action.js';

export default function UndoAction() {
  const canUndo = useRunning((state) => state.undoable !== null);
  return (
    canUndo && (
      <Action testID="undo" title={TEXT.live.undo} icon="arrow-undo" onPress={running.getState().undo} />
    )
  );
}
