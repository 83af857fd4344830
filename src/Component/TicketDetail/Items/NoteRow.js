import AppText from '../../../Control/AppText';
import { useTheme } from '../../../Hooks/useTheme';
import TimelineCard from '../Control/TimelineCard';

const NoteRow = ({ record }) => {
  const { palette } = useTheme();

  return (
    <TimelineCard
      record={record}
      icon="lock-outline"
      title="Internal note"
      userId={record.authorId}
      tint={palette.note}
    >
      <AppText selectable>{record.body}</AppText>
    </TimelineCard>
  );
};

export default NoteRow;
