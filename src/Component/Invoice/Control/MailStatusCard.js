import Card from '../../../Control/Card';
import SendStatus from '../../Reply/Control/SendStatus';

/** The state of the latest email about an invoice or payment. Renders nothing without one. */
const MailStatusCard = ({ ticket, documentId }) => {
  const message = ticket.messages.findLast(
    candidate => candidate.documentId === documentId,
  );

  return (
    Boolean(message) && (
      <Card>
        <SendStatus ticket={ticket} message={message} />
      </Card>
    )
  );
};

export default MailStatusCard;
