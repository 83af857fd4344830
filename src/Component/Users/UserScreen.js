import UserDetails from './Page/UserDetails';
import UserLoader from './Page/UserLoader';

const UserScreen = ({ route }) => (
  <UserLoader userId={route.params.userId}>
    {user => <UserDetails user={user} />}
  </UserLoader>
);

export default UserScreen;
