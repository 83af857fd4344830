import {
  canFillSavedReply,
  fillSavedReply,
} from '@kelpie/rules/mail/savedReplies';
import { useSelector } from 'react-redux';
import OptionSheet from '../../../Control/OptionSheet';
import { selectSavedReplies } from '../../../Redux/savedReplySelectors';
import { selectTimeZone } from '../../../Redux/selectors';

const SavedRepliesSheet = ({ ticket, onInsert, ...sheetProps }) => {
  const savedReplies = useSelector(selectSavedReplies);
  const timeZone = useSelector(selectTimeZone);

  const options = savedReplies.map(savedReply => {
    const canFill = canFillSavedReply(savedReply, ticket);
    return {
      value: savedReply.id,
      label: savedReply.title,
      subtitle: canFill ? undefined : 'Book a visit first',
      isDisabled: !canFill,
      onPress: () => onInsert(fillSavedReply(savedReply, ticket, timeZone)),
    };
  });

  return (
    <OptionSheet
      title="Saved replies"
      subtitle={options.length === 0 && 'An admin can add them from Profile.'}
      options={options}
      {...sheetProps}
    />
  );
};

export default SavedRepliesSheet;
