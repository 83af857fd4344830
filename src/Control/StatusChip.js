import { STATUS_LABELS } from '@kelpie/rules/tickets/ticketStatus';
import { STATUS_TONES } from '../Themes';
import Chip from './Chip';

const StatusChip = ({ status, style }) => (
  <Chip
    label={STATUS_LABELS[status]}
    tone={STATUS_TONES[status]}
    style={style}
  />
);

export default StatusChip;
