import {
  formatFileSize,
  MAX_ATTACHMENT_BYTES,
} from '@kelpie/rules/tickets/attachments';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import BarButton from '../../../Control/BarButton';
import OptionSheet from '../../../Control/OptionSheet';
import { useSingleFlight } from '../../../Hooks/useSingleFlight';
import { formatTicketNumber } from '../../../Utils/formatTicketNumber';
import { useAttachFiles } from '../useAttachFiles';

/** The ticket bar's Attach button and its sheet. It shows progress while picked files are compressed and copied. */
const AttachButton = ({ ticket }) => {
  const navigation = useNavigation();
  const { choosePhotos, chooseFiles } = useAttachFiles(ticket.id);
  const [attachPhotos, isAttachingPhotos] = useSingleFlight(choosePhotos);
  const [attachFiles, isAttachingFiles] = useSingleFlight(chooseFiles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAttaching = isAttachingPhotos || isAttachingFiles;

  const options = [
    {
      label: 'Take photo',
      icon: 'camera-outline',
      onPress: () => navigation.navigate('Camera', { ticketId: ticket.id }),
    },
    {
      label: 'Photo library',
      icon: 'image-multiple-outline',
      isDisabled: isAttachingPhotos,
      onPress: attachPhotos,
    },
    {
      label: 'Choose file',
      icon: 'file-outline',
      isDisabled: isAttachingFiles,
      onPress: attachFiles,
    },
  ];

  return (
    <>
      <BarButton
        icon="camera-outline"
        title={isAttaching ? 'Adding' : 'Attach'}
        isLoading={isAttaching}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isVisible={isSheetOpen}
        title={`Attach to ${ticket.number ? formatTicketNumber(ticket.number) : 'this ticket'}`}
        subtitle={`Up to ${formatFileSize(MAX_ATTACHMENT_BYTES)} a file`}
        options={options}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

export default AttachButton;
