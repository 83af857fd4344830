import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../Themes';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import PullToRefresh from './PullToRefresh';
import Spinner from './Spinner';

// FlashList's default would leave a row inserted at the top out of view.
const SCROLL_ANCHORING = { disabled: true };

const RowGap = () => <View style={styles.rowGap} />;

/** The app's FlashList, with pull to refresh, an `empty` element and paging. Other props go to FlashList. */
const DataList = ({
  header,
  empty,
  onRefresh,
  onLoadMore,
  isLoadingMore,
  hasFloatingButton,
  ...listProps
}) => (
  <FlashList
    keyExtractor={item => String(item.id)}
    ItemSeparatorComponent={RowGap}
    ListHeaderComponent={header}
    ListHeaderComponentStyle={styles.header}
    ListEmptyComponent={empty}
    ListFooterComponent={
      isLoadingMore ? (
        <Spinner label="Loading more" style={styles.spinner} />
      ) : null
    }
    refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    onEndReached={isLoadingMore ? undefined : onLoadMore}
    onEndReachedThreshold={0.5}
    maintainVisibleContentPosition={SCROLL_ANCHORING}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[
      styles.content,
      hasFloatingButton && styles.aboveFloatingButton,
    ]}
    {...listProps}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  rowGap: { height: spacing.sm },
  spinner: { padding: spacing.lg },
});

export default DataList;
