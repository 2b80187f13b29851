import AppText from '../common/app_text';
import Button from '../common/button';
import Sheet, {useCloseSheet} from './sheet';

export default function QuestionSheet({title, message, choices, closeTitle}) {
  const close = useCloseSheet();
  return (
    <Sheet title={title} closeTitle={closeTitle}>
      {message && <AppText>{message}</AppText>}
      {choices.map(({id, ...button}) => (
        <Button key={id} {...button} onPress={() => close(id)} />
      ))}
    </Sheet>
  );
}
