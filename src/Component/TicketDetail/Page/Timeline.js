import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import DataList from '../../../Control/DataList';
import { synchronize } from '../../../Controller/Sync/synchronize';
import { buildTimeline } from '../../../Controller/Tickets/buildTimeline';
import { TIMELINE_ROWS } from '../timelineRows';

const getItemType = entry => entry.section;

const Timeline = ({ ticket, header }) => {
  const dispatch = useDispatch();
  const entries = useMemo(
    () => buildTimeline(ticket, Object.keys(TIMELINE_ROWS)),
    [ticket],
  );

  const renderEntry = ({ item: { section, record } }) => {
    const Row = TIMELINE_ROWS[section];
    return <Row ticket={ticket} record={record} />;
  };

  return (
    <DataList
      data={entries}
      header={header}
      getItemType={getItemType}
      renderItem={renderEntry}
      onRefresh={() => dispatch(synchronize())}
    />
  );
};

export default Timeline;
