import DataList from '../../../Control/DataList';
import EmptyState from '../../../Control/EmptyState';
import QueryState from '../../../Control/QueryState';
import Screen from '../../../Control/Screen';
import SyncBanner from '../../../Control/SyncBanner';

/** A Screen that is the paged list of a useServerList `query`. `empty` holds EmptyState props. */
const ListFrame = ({ query, renderItem, header, empty, ...screenProps }) => (
  <Screen isScrollable={false} banner={<SyncBanner />} {...screenProps}>
    <QueryState query={query} errorTitle="Couldn’t load this list">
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
  </Screen>
);

export default ListFrame;
