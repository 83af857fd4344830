import { STATUS_LABELS, STATUSES } from '@kelpie/rules/tickets/ticketStatus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import IconButton from '../../../Control/IconButton';
import OptionSheet from '../../../Control/OptionSheet';
import StatusChip from '../../../Control/StatusChip';
import Tabs from '../../../Control/Tabs';
import { selectHasSynced, selectIsAdmin } from '../../../Redux/selectors';
import { selectTabCounts } from '../../../Redux/ticketListSelectors';
import { spacing } from '../../../Themes';
import TicketSearchField from '../Control/TicketSearchField';

const TABS = [
  { value: 'mine', label: 'Mine' },
  { value: 'unassigned', label: 'Unassigned' },
  { value: 'all', label: 'All', isAdminOnly: true },
];

const STATUS_OPTIONS = [
  { value: null, label: 'Everything not closed' },
  ...STATUSES.map(value => ({ value, label: STATUS_LABELS[value] })),
];

/** The tabs, search box and status filter. `onChange` receives the filters that changed. */
const TicketFilters = ({ tab, status, searchText, onChange }) => {
  const isAdmin = useSelector(selectIsAdmin);
  const hasSynced = useSelector(selectHasSynced);
  const counts = useSelector(state => selectTabCounts(state, status));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const tabOptions = TABS.filter(option => isAdmin || !option.isAdminOnly).map(
    option => ({
      ...option,
      count: hasSynced ? counts[option.value] : undefined,
    }),
  );

  return (
    <>
      <Tabs
        options={tabOptions}
        value={tab}
        onChange={value => onChange({ tab: value, searchText: '' })}
      />
      <View style={styles.searchRow}>
        <TicketSearchField
          value={searchText}
          onChange={value => onChange({ searchText: value })}
          style={styles.search}
        />
        <IconButton
          isOutlined
          icon="filter-variant"
          label="Filter by status"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {status && (
        <View style={styles.statusRow}>
          <AppText variant="caption" color="muted">
            Only
          </AppText>
          <StatusChip status={status} style={styles.chip} />
          <Button
            title="Clear filter"
            variant="text"
            onPress={() => onChange({ status: null })}
            style={styles.clear}
          />
        </View>
      )}
      <OptionSheet
        isVisible={isSheetOpen}
        title="Filter by status"
        options={STATUS_OPTIONS}
        value={status}
        onSelect={value => onChange({ status: value })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  chip: { flexShrink: 1, alignSelf: 'center' },
  clear: { marginLeft: 'auto' },
});

export default TicketFilters;
