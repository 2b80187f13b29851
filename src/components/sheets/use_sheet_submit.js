import {useRef, useState} from 'react';
import {problemToShow} from '../../wording/field_problem';
import {useCloseSheet} from './sheet';

// Saves once, however often it is tapped, and closes the sheet with the result.
// While `problem` stands, or if `save` fails, the sheet stays with its text.
export function useSheetSubmit(problem, save) {
  const close = useCloseSheet();
  const isSaving = useRef(false);
  const [hasTried, setHasTried] = useState(false);

  async function submit() {
    setHasTried(true);
    if (problem || isSaving.current) {
      return;
    }
    isSaving.current = true;
    const done = await save();
    isSaving.current = Boolean(done);
    if (done) {
      close(done.result);
    }
  }

  return {
    submit,
    shownProblem: problemToShow(problem, hasTried),
  };
}
