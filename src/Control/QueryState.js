import { StyleSheet } from 'react-native';
import { spacing } from '../Themes';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

/** Renders an RTK Query result: `children(data)` whenever there is data, else its error or progress. */
const QueryState = ({
  query,
  loadingLabel,
  errorTitle = 'Couldn’t load this',
  children,
}) => {
  const { data, error, isLoading, refetch } = query;

  if (data !== undefined) {
    return children(data);
  }
  if (error && !isLoading) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="danger"
        title={errorTitle}
        message={error.message}
        action={{ title: 'Try again', icon: 'refresh', onPress: refetch }}
      />
    );
  }
  return <Spinner label={loadingLabel} size="large" style={styles.spinner} />;
};

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});

export default QueryState;
