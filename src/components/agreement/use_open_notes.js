import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

// Opens the notes behind a card, a cell or a row: see screens/notes/NoteGroup.js.
// `tag` is an entry. It goes by a row's id, since its key is a typed name.
export function useOpenNotes(projectId, from) {
  const navigation = useNavigation();
  return useCallback(
    ({tag, ...within}) =>
      navigation.navigate('NoteGroup', {
        projectId,
        from,
        tag: tag?.rowIds?.[0] ?? tag?.id,
        ...within,
      }),
    [navigation, projectId, from],
  );
}

// Where no problem shows, it is the praise that was counted.
export const praiseIfOnly = ({readers}) =>
  readers > 0 ? {} : {from: 'praise'};
