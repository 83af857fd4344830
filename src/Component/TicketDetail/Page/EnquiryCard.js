import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import LinkedText from '../../../Control/LinkedText';
import { findOpeningMessage } from '../../../Controller/Tickets/buildTimeline';
import TimelineCard from '../Control/TimelineCard';

// A longer subject can be cut short in the screen's header.
const MAX_HEADER_SUBJECT_LENGTH = 28;
const PREVIEW_LINE_COUNT = 8;
const PREVIEW_LENGTH = 320;

const getPreview = text =>
  text.slice(0, PREVIEW_LENGTH).split('\n', PREVIEW_LINE_COUNT).join('\n');

const EnquiryCard = ({ ticket }) => {
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const openingMessage = findOpeningMessage(ticket);
  const text = openingMessage?.text ?? ticket.enquiry;
  const preview = getPreview(text);
  const isShortened = !isExpanded && preview !== text;
  const showsSubject =
    !text || ticket.subject.length * fontScale > MAX_HEADER_SUBJECT_LENGTH;

  return (
    <TimelineCard
      record={ticket}
      icon={openingMessage ? 'email-outline' : 'message-text-outline'}
      title={['Enquiry', openingMessage?.fromName || openingMessage?.fromEmail]
        .filter(Boolean)
        .join(' · ')}
    >
      {showsSubject && (
        <AppText variant="bodyStrong" selectable>
          {ticket.subject}
        </AppText>
      )}
      {isShortened ? (
        <>
          <AppText>{`${preview.trimEnd()}…`}</AppText>
          <Button
            title="Show all"
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        </>
      ) : (
        Boolean(text) && <LinkedText text={text} />
      )}
    </TimelineCard>
  );
};

export default EnquiryCard;
