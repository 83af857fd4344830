import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Banner from '../../../Control/Banner';
import { selectIsAdmin } from '../../../Redux/selectors';

/** Shows the `message` of getBusinessSetupError, with a way there for an admin. */
const SetupBanner = ({ message }) => {
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);

  return (
    <Banner
      isInline
      tone="warning"
      icon="alert-outline"
      message={message}
      action={
        isAdmin && {
          title: 'Set up',
          onPress: () => navigation.navigate('Business'),
        }
      }
    />
  );
};

export default SetupBanner;
