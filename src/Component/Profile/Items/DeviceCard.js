import { getDeviceLabel } from '@kelpie/rules/users/userLabels';
import { useSelector } from 'react-redux';
import { endSession } from '../../../API/UserAPI';
import Button from '../../../Control/Button';
import Card from '../../../Control/Card';
import Chip from '../../../Control/Chip';
import ListRow from '../../../Control/ListRow';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { selectTimeZone } from '../../../Redux/selectors';
import { formatDayAndTime } from '../../../Utils/formatDate';
import { showSuccessToast } from '../../../Utils/toast';

const DeviceCard = ({ userId, session }) => {
  const timeZone = useSelector(selectTimeZone);
  const confirm = useConfirm();
  const writeSignOut = useServerWrite(endSession);
  const deviceLabel = getDeviceLabel(session);
  const lastActiveText = session.isCurrent
    ? 'Active now'
    : `Last active: ${formatDayAndTime(session.lastUsedAt, timeZone)}`;

  const signDeviceOut = async () => {
    const isConfirmed = await confirm({
      title: `Sign out ${deviceLabel}?`,
      message:
        'It loses access now, and its tickets are erased the next time it connects.',
      confirmLabel: 'Sign out device',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await writeSignOut({ userId, sessionId: session.id }))
    ) {
      showSuccessToast(`${deviceLabel} is signed out`);
    }
  };

  return (
    <Card isList>
      <ListRow
        icon="cellphone"
        title={deviceLabel}
        titleVariant="bodyStrong"
        subtitle={lastActiveText}
        trailing={
          session.isCurrent ? (
            <Chip label="This phone" tone="success" />
          ) : (
            <Button
              variant="dangerText"
              title="Sign out"
              aria-label={`Sign out ${deviceLabel}`}
              onPress={signDeviceOut}
            />
          )
        }
      />
    </Card>
  );
};

export default DeviceCard;
