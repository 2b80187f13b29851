import {observer} from 'mobx-react';
import {createContext, useDeferredValue, useMemo} from 'react';
import {useSuggester} from '../../stores/use_cases/suggestions';

export const SuggesterContext = createContext();

// A tapped chip shows first; the other lines learn from it afterwards.
export default observer(function FormSuggester({form, children}) {
  const tagged = useDeferredValue(form.tagged.get());
  const examples = useMemo(
    () => tagged.map(line => ({...line, text: line.summary})),
    [tagged],
  );
  // Saving changes the examples, which a form that is closing need not learn.
  const suggester = useSuggester({projectId: form.projectId}, examples, {
    enabled: !form.is_closed,
  });
  return <SuggesterContext value={suggester}>{children}</SuggesterContext>;
});
