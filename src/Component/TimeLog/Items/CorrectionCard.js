import TimelineCard from '../../TicketDetail/Control/TimelineCard';
import EntryChips from '../Control/EntryChips';
import EntrySummary from '../Control/EntrySummary';

/** The values that an entry had before a correction or its removal. */
const CorrectionCard = ({ correction }) => (
  <TimelineCard
    record={{ createdAt: correction.correctedAt }}
    icon="history"
    title={correction.isRemoval ? 'Removed' : 'Replaced'}
    userId={correction.correctedBy}
  >
    <EntrySummary entry={correction} />
    <EntryChips entry={correction} />
  </TimelineCard>
);

export default CorrectionCard;
