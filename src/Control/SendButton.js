import { useSelector } from 'react-redux';
import { selectIsOnline } from '../Redux/selectors';
import Button from './Button';

const OFFLINE_PROPS = {
  title: 'Connect to send',
  icon: 'cloud-off-outline',
  isDisabled: true,
};

/** A Button whose action needs a connection. */
const SendButton = props => {
  const isOnline = useSelector(selectIsOnline);

  return <Button {...props} {...(!isOnline && OFFLINE_PROPS)} />;
};

export default SendButton;
