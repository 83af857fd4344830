import { useSelector } from 'react-redux';
import Card from '../../Control/Card';
import DataList from '../../Control/DataList';
import EmptyState from '../../Control/EmptyState';
import FloatingButton from '../../Control/FloatingButton';
import ListRow from '../../Control/ListRow';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { selectSavedReplies } from '../../Redux/savedReplySelectors';

const SavedReplyListScreen = ({ navigation }) => {
  const savedReplies = useSelector(selectSavedReplies);

  const openForm = savedReply =>
    navigation.navigate('SavedReply', { savedReply });

  const renderSavedReply = ({ item }) => (
    <Card isList>
      <ListRow
        icon="message-flash-outline"
        title={item.title}
        onPress={() => openForm(item)}
      />
    </Card>
  );

  return (
    <Screen title="Saved replies" banner={<SyncBanner />} isScrollable={false}>
      <DataList
        data={savedReplies}
        renderItem={renderSavedReply}
        hasFloatingButton
        empty={
          <EmptyState
            icon="message-flash-outline"
            title="No saved replies"
            message="Add the answers that your team sends most. Anyone can drop one into a reply."
          />
        }
      />
      <FloatingButton label="Add a saved reply" onPress={() => openForm()} />
    </Screen>
  );
};

export default SavedReplyListScreen;
