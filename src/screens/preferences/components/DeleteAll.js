// How many sessions are stored, and the way to delete them all.
import { useState } from 'react';
import Action from '../../../components/Action.js';
import DeleteQuestion from '../../../components/DeleteQuestion.js';
import Words from '../../../components/Words.js';
import { TEXT } from '../../../i18n/text.js';
import { history, useHistory } from '../../../store/index.js';

const words = TEXT.history;

export default function DeleteAll() {
  const count = useHistory((state) => state.ids.length);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Words tone="inkSoft">{words.stored(count)}</Words>
      <Action
        testID="delete-all"
        title={words.deleteAll}
        icon="trash-outline"
        look="destructive"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <DeleteQuestion
          title={words.deleteAllTitle}
          message={words.deleteAllMessage}
          onDelete={history.getState().removeAll}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
