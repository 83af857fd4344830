import { useSelector } from 'react-redux';
import Button from '../../../Control/Button';
import { selectIsOnline } from '../../../Redux/selectors';

/** A Button whose action needs a connection. */
const SendButton = props =>
  useSelector(selectIsOnline) ? (
    <Button {...props} />
  ) : (
    <Button title="Connect to send" icon="cloud-off-outline" isDisabled />
  );

export default SendButton;
