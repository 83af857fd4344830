import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import ListRow from '../../../Control/ListRow';

const ImportRowCard = ({ row }) => (
  <Card isList>
    <ListRow
      accessible
      title={row.name || 'No name'}
      titleVariant="bodyStrong"
      subtitle={row.reason}
      trailing={
        <AppText variant="captionStrong" color="muted" isTabular>
          Row {row.rowNumber}
        </AppText>
      }
    />
  </Card>
);

export default ImportRowCard;
