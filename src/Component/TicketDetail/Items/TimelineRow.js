import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { TIMELINE_ROWS } from '../timelineRows';

const TimelineRow = ({ section, ticket, record }) => {
  const Row = TIMELINE_ROWS[section];
  return <Row ticket={ticket} record={record} />;
};

const arePropsEqual = (previous, next) =>
  previous.record === next.record && shallowEqual(previous.ticket, next.ticket);

export default memo(TimelineRow, arePropsEqual);
