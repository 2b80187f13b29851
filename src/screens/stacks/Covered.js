import {useIsFocused} from '@react-navigation/native';
import Inert from '../../components/common/inert';
import {VisibleContext} from '../../stores/use_read';

// While a screen or tab is covered, it reads nothing and takes no keys.
export default function Covered({children}) {
  const isFocused = useIsFocused();
  return (
    <VisibleContext value={isFocused}>
      <Inert isInert={!isFocused}>{children}</Inert>
    </VisibleContext>
  );
}
