import { IMPORT_LIMITS_TEXT } from '@kelpie/rules/imports';
import Button from '../../../Control/Button';
import ListRow from '../../../Control/ListRow';
import RowSection from '../../../Control/RowSection';
import Screen from '../../../Control/Screen';
import Tabs from '../../../Control/Tabs';
import { IMPORT_KINDS } from '../importKinds';

const KIND_OPTIONS = Object.entries(IMPORT_KINDS).map(([value, { label }]) => ({
  value,
  label,
}));

const renderRow = row => <ListRow accessible iconColor="muted" {...row} />;

const StartPage = ({ kindName, banner, onChangeKind, onChooseFile }) => {
  const { xeroSteps, columns, matching } = IMPORT_KINDS[kindName];

  return (
    <Screen
      title="Import"
      banner={banner}
      toolbar={
        <Tabs options={KIND_OPTIONS} value={kindName} onChange={onChangeKind} />
      }
      footer={
        <Button
          title="Choose CSV file"
          icon="file-upload-outline"
          onPress={onChooseFile}
        />
      }
    >
      <RowSection
        title="Get your file"
        renderRow={renderRow}
        items={[
          {
            icon: 'cloud-download-outline',
            title: 'From Xero',
            subtitle: xeroSteps,
          },
          {
            icon: 'table-large',
            title: 'From a spreadsheet',
            subtitle: `Use headings like ${columns}. Save it as “CSV UTF-8”, with up to ${IMPORT_LIMITS_TEXT}.`,
          },
        ]}
      />
      <RowSection
        title="What happens next"
        renderRow={renderRow}
        items={[
          {
            icon: 'eye-outline',
            title: 'You check it first',
            subtitle:
              'A preview shows what each row will do. Nothing changes until you import.',
          },
          {
            icon: 'check-all',
            title: 'Nothing is added twice',
            subtitle: matching,
          },
        ]}
      />
    </Screen>
  );
};

export default StartPage;
