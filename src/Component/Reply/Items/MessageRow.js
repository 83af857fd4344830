import InboundMessageRow from './InboundMessageRow';
import OutboundMessageRow from './OutboundMessageRow';

const MessageRow = ({ ticket, record }) => {
  const Row =
    record.direction === 'inbound' ? InboundMessageRow : OutboundMessageRow;
  return <Row ticket={ticket} message={record} />;
};

export default MessageRow;
