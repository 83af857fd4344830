import { useNavigation } from '@react-navigation/native';
import Button from '../../../Control/Button';

/** Opens the time log with no ticket, on `date` if given. */
const OtherTimeButton = ({ date }) => {
  const navigation = useNavigation();

  return (
    <Button
      title="Log travel or other time"
      icon="clock-plus-outline"
      variant="secondary"
      onPress={() => navigation.navigate('TimeLog', { date })}
    />
  );
};

export default OtherTimeButton;
