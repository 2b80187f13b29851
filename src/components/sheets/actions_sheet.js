import {View} from 'react-native';
import Row from '../cells/row';
import Sheet, {useCloseSheet} from './sheet';

export default function ActionsSheet({title, actions}) {
  const close = useCloseSheet();
  return (
    <Sheet title={title}>
      <View>
        {actions.map(action => (
          <Row
            key={action.title}
            title={action.title}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : undefined}
            onPress={() => close(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
