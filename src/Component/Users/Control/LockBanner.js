import { useSelector } from 'react-redux';
import { unlockUser } from '../../../API/UserAPI';
import Banner from '../../../Control/Banner';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { selectTimeZone } from '../../../Redux/selectors';
import { formatTime } from '../../../Utils/formatDate';
import { showSuccessToast } from '../../../Utils/toast';

const LockBanner = ({ user }) => {
  const timeZone = useSelector(selectTimeZone);
  const writeUnlock = useServerWrite(unlockUser);

  const handleUnlock = async () => {
    if (await writeUnlock({ userId: user.id })) {
      showSuccessToast(`${user.name}’s account is unlocked`);
    }
  };

  return (
    <Banner
      isInline
      tone="warning"
      icon="lock-clock"
      title={`Locked until ${formatTime(user.lockedUntil, timeZone)}`}
      message="Too many wrong passwords or codes."
      action={{ title: 'Unlock', onPress: handleUnlock }}
    />
  );
};

export default LockBanner;
