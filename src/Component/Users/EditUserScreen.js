import EditUserForm from './Page/EditUserForm';
import UserLoader from './Page/UserLoader';

const EditUserScreen = ({ route }) => (
  <UserLoader userId={route.params.userId}>
    {user => <EditUserForm user={user} />}
  </UserLoader>
);

export default EditUserScreen;
