import { formatDuration } from '@kelpie/rules/formatDuration';
import { sumMinutes } from '@kelpie/rules/timesheet';
import { Fragment } from 'react';
import Card from '../../../Control/Card';
import Chip from '../../../Control/Chip';
import Divider from '../../../Control/Divider';
import ListRow from '../../../Control/ListRow';
import SectionTitle from '../../../Control/SectionTitle';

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

  const renderMember = (member, index) => {
    const chip = getApprovalChip(member);
    return (
      <Fragment key={member.userId}>
        {index > 0 && <Divider />}
        <ListRow
          title={member.name}
          titleVariant="bodyStrong"
          subtitle={describeHours(member)}
          trailing={chip && <Chip {...chip} />}
          onPress={() => onMemberPress(member)}
        />
      </Fragment>
    );
  };

  return (
    members.length > 0 && (
      <>
        <SectionTitle>
          {title} · {formatDuration(minutes)}
        </SectionTitle>
        <Card isList>{members.map(renderMember)}</Card>
      </>
    )
  );
};

export default TeamGroup;
