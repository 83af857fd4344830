import {
  MAX_ATTACHMENT_BYTES,
  formatFileSize,
} from '@kelpie/rules/attachments';
import { useNavigation } from '@react-navigation/native';
import OptionSheet from '../../Control/OptionSheet';
import { formatTicketNumber } from '../../Utils/formatTicketNumber';
import { useAttachFiles } from './useAttachFiles';

const AttachSheet = ({ ticket, isVisible, onClose }) => {
  const navigation = useNavigation();
  const { choosePhotos, chooseFiles } = useAttachFiles(ticket.id);

  const options = [
    {
      label: 'Take photo',
      icon: 'camera-outline',
      onPress: () => navigation.navigate('Camera', { ticketId: ticket.id }),
    },
    {
      label: 'Photo library',
      icon: 'image-multiple-outline',
      onPress: choosePhotos,
    },
    { label: 'Choose file', icon: 'file-outline', onPress: chooseFiles },
  ];

  return (
    <OptionSheet
      isVisible={isVisible}
      title={`Attach to ${ticket.number ? formatTicketNumber(ticket.number) : 'this ticket'}`}
      subtitle={`Up to ${formatFileSize(MAX_ATTACHMENT_BYTES)} a file`}
      options={options}
      onClose={onClose}
    />
  );
};

export default AttachSheet;
