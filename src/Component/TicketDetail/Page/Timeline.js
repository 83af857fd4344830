import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import DataList from '../../../Control/DataList';
import IconButton from '../../../Control/IconButton';
import { synchronize } from '../../../Controller/Sync/synchronize';
import { buildTimeline } from '../../../Controller/Tickets/buildTimeline';
import { radii, shadows, spacing } from '../../../Themes';
import TimelineRow from '../Items/TimelineRow';
import { TIMELINE_ROWS } from '../timelineRows';
import { useScrollToNewEntry } from '../useScrollToNewEntry';

// With more entries than this below the screen, a button jumps to the last.
const MAX_ENTRIES_BELOW = 4;

const getItemType = entry => entry.section;

// No row reads these fields, and they would re-render every row for each new note.
function omitActivity(ticket) {
  const { notes, events, revision, updatedAt, lastActivityAt, ...otherFields } =
    ticket;
  return otherFields;
}

const Timeline = ({ ticket, header }) => {
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const entries = useMemo(
    () => buildTimeline(ticket, Object.keys(TIMELINE_ROWS)),
    [ticket],
  );
  const [isFarFromEnd, setIsFarFromEnd] = useState(
    entries.length > MAX_ENTRIES_BELOW,
  );

  const scrollToEnd = () => {
    listRef.current?.scrollToEnd({ animated: !isFarFromEnd });
  };
  const handleScroll = useScrollToNewEntry(entries, scrollToEnd);

  const handleViewableItems = ({ viewableItems }) => {
    const lastIndex = Math.max(-1, ...viewableItems.map(({ index }) => index));
    setIsFarFromEnd(entries.length - 1 - lastIndex > MAX_ENTRIES_BELOW);
  };

  const rowTicket = omitActivity(ticket);
  const renderEntry = ({ item: { section, record } }) => (
    <TimelineRow section={section} ticket={rowTicket} record={record} />
  );

  return (
    <>
      <DataList
        ref={listRef}
        data={entries}
        header={header}
        getItemType={getItemType}
        renderItem={renderEntry}
        onScroll={handleScroll}
        onViewableItemsChanged={handleViewableItems}
        onRefresh={() => dispatch(synchronize())}
      />
      {isFarFromEnd && (
        <IconButton
          isOutlined
          icon="chevron-double-down"
          label="Jump to latest"
          color="link"
          onPress={scrollToEnd}
          style={styles.jumpButton}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  jumpButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});

export default Timeline;
