import { useSelector } from 'react-redux';
import { selectCurrentUser } from '../../Redux/selectors';
import UserLoader from '../Users/Page/UserLoader';
import SignatureForm from './Page/SignatureForm';

/** Edits the signature of the route's `userId`, or else the current user's. */
const SignatureScreen = ({ route }) => {
  const currentUser = useSelector(selectCurrentUser);
  const userId = route.params?.userId;

  return userId ? (
    <UserLoader userId={userId}>
      {user => <SignatureForm user={user} />}
    </UserLoader>
  ) : (
    <SignatureForm user={currentUser} />
  );
};

export default SignatureScreen;
