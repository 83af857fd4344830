import { useState } from 'react';
import { useSelector } from 'react-redux';
import Screen from '../../../Control/Screen';
import SyncBanner from '../../../Control/SyncBanner';
import { selectCurrentUser } from '../../../Redux/selectors';
import { formatCount } from '@kelpie/rules/formatCount';
import LinkSection from '../../Profile/Page/LinkSection';
import { ACCOUNT_LINKS } from '../../Profile/profileLinks';
import ActivationButton from '../Control/ActivationButton';
import LockBanner from '../Control/LockBanner';
import ReassignSheet from '../Control/ReassignSheet';
import ResetPasswordButton from '../Control/ResetPasswordButton';
import UserCard from '../Items/UserCard';
import TemporaryPasswordPage from './TemporaryPasswordPage';

const USER_LINKS = [
  {
    icon: 'account-edit-outline',
    title: 'Name, email and role',
    route: 'EditUser',
  },
  ...ACCOUNT_LINKS,
];

const UserDetails = ({ user }) => {
  const isOwnAccount = useSelector(selectCurrentUser).id === user.id;
  const [temporaryPassword, setTemporaryPassword] = useState(null);
  const [isReassigning, setIsReassigning] = useState(false);
  const hasTickets = user.unclosedTicketCount > 0;

  const reassignLink = {
    icon: 'account-switch-outline',
    title: `Reassign ${formatCount(user.unclosedTicketCount, 'ticket')}`,
    onPress: () => setIsReassigning(true),
  };

  if (temporaryPassword) {
    return (
      <TemporaryPasswordPage
        user={user}
        temporaryPassword={temporaryPassword}
        onDone={() => setTemporaryPassword(null)}
      />
    );
  }
  return (
    <Screen
      title="User"
      banner={<SyncBanner />}
      footer={
        // On their own account, either action would sign the admin out before they saw its result.
        !isOwnAccount && (
          <>
            {user.active && (
              <ResetPasswordButton user={user} onReset={setTemporaryPassword} />
            )}
            <ActivationButton
              user={user}
              onDisabled={() => setIsReassigning(hasTickets)}
            />
          </>
        )
      }
    >
      <UserCard user={user} />
      {user.lockedUntil && <LockBanner user={user} />}
      <LinkSection
        title="Account"
        links={USER_LINKS}
        params={{ userId: user.id }}
      />
      {hasTickets && <LinkSection title="Work" links={[reassignLink]} />}
      <ReassignSheet
        user={user}
        isVisible={isReassigning}
        onClose={() => setIsReassigning(false)}
      />
    </Screen>
  );
};

export default UserDetails;
