import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

// Opens the notes behind a card, a cell or a row: see screens/notes/NoteGroup.js.
export function useOpenNotes(projectId, from) {
  const navigation = useNavigation();
  return useCallback(
    within => navigation.navigate('NoteGroup', {projectId, from, ...within}),
    [navigation, projectId, from],
  );
}
