import { useSelector } from 'react-redux';
import Card from '../../../Control/Card';
import ProgressBar from '../../../Control/ProgressBar';
import { selectUploadPercent } from '../../../Redux/uploadSlice';
import ItemSummary from '../Control/ItemSummary';

const WaitingItemCard = ({ item }) => {
  const percent = useSelector(state =>
    selectUploadPercent(state, item.body.id),
  );

  return (
    <Card>
      <ItemSummary item={item} />
      {percent !== undefined && (
        <ProgressBar
          progress={percent / 100}
          label={`Uploading ${item.body.fileName}`}
        />
      )}
    </Card>
  );
};

export default WaitingItemCard;
