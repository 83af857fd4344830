import Button from '../../../Control/Button';
import { useAttachFiles } from '../useAttachFiles';

/** The ways to attach without a camera. */
const PickerButtons = ({ ticketId, onAttached }) => {
  const { choosePhotos, chooseFiles } = useAttachFiles(ticketId);

  const runPicker = async attachFromPicker => {
    if (await attachFromPicker()) {
      onAttached();
    }
  };

  return (
    <>
      <Button
        title="Photo library"
        icon="image-multiple-outline"
        variant="secondary"
        onPress={() => runPicker(choosePhotos)}
      />
      <Button
        title="Choose file"
        icon="file-outline"
        onPress={() => runPicker(chooseFiles)}
      />
    </>
  );
};

export default PickerButtons;
