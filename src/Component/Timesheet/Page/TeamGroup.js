import { formatDuration } from '@kelpie/rules/dates/duration';
import { sumMinutes } from '@kelpie/rules/time/timesheet';
import Chip from '../../../Control/Chip';
import ListRow from '../../../Control/ListRow';
import RowSection from '../../../Control/RowSection';

function getApprovalChip({ approval, totalMinutes, lateMinutes }) {
  if (lateMinutes > 0) {
    return { label: 'Late entry', tone: 'warning' };
  }
  if (approval) {
    return { label: 'Approved', tone: 'success' };
  }
  return totalMinutes > 0 ? { label: 'To approve', tone: 'info' } : null;
}

function describeHours({ totalMinutes, billableMinutes }) {
  return totalMinutes > 0
    ? `${formatDuration(totalMinutes)} · ${Math.round((100 * billableMinutes) / totalMinutes)}% billable`
    : 'No time logged';
}

/** The week's totals of `members`, under `title`. Renders nothing without any. */
const TeamGroup = ({ title, members, onMemberPress }) => {
  const minutes = sumMinutes(members, 'totalMinutes');

  const renderMember = member => {
    const chip = getApprovalChip(member);
    return (
      <ListRow
        title={member.name}
        titleVariant="bodyStrong"
        subtitle={describeHours(member)}
        trailing={chip && <Chip {...chip} />}
        onPress={() => onMemberPress(member)}
      />
    );
  };

  return (
    <RowSection
      title={`${title} · ${formatDuration(minutes)}`}
      items={members}
      renderRow={renderMember}
    />
  );
};

export default TeamGroup;
