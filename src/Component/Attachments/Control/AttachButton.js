import { useState } from 'react';
import BarButton from '../../../Control/BarButton';
import AttachSheet from '../AttachSheet';

/** The ticket bar's Attach button, with the sheet that it opens. */
const AttachButton = ({ ticket }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <BarButton
        icon="camera-outline"
        title="Attach"
        onPress={() => setIsSheetOpen(true)}
      />
      <AttachSheet
        ticket={ticket}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

export default AttachButton;
