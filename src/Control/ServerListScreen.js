import DataList from './DataList';
import EmptyState from './EmptyState';
import QueryState from './QueryState';
import Screen from './Screen';
import SyncBanner from './SyncBanner';

/** A Screen that is the paged list of a useServerList `query`. `empty` holds EmptyState props, and `children` are its sheets. */
const ServerListScreen = ({
  query,
  errorTitle,
  renderItem,
  header,
  empty,
  children,
  ...screenProps
}) => (
  <Screen isScrollable={false} banner={<SyncBanner />} {...screenProps}>
    <QueryState query={query} errorTitle={errorTitle}>
      {items => (
        <DataList
          data={items}
          renderItem={renderItem}
          header={header}
          empty={<EmptyState {...empty} />}
          onRefresh={query.refetch}
          onLoadMore={query.loadMore}
          isLoadingMore={query.isLoadingMore}
        />
      )}
    </QueryState>
    {children}
  </Screen>
);

export default ServerListScreen;
