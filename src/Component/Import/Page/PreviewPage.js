import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import Card from '../../../Control/Card';
import SwitchRow from '../../../Control/SwitchRow';
import { formatCount } from '@kelpie/rules/formatCount';
import ReportFrame from '../Control/ReportFrame';

const PreviewPage = ({
  kind,
  request,
  report,
  banner,
  onChangeGst,
  onChooseFile,
  onConfirm,
}) => {
  const changeCount = report.added + report.updated;

  return (
    <ReportFrame
      isPreview
      title="Preview"
      subtitle={request.file.fileName}
      report={report}
      banner={banner}
      footer={
        <>
          <Button
            variant="secondary"
            title="Choose another file"
            onPress={onChooseFile}
          />
          <Button
            title={
              changeCount > 0
                ? `Import ${formatCount(changeCount, kind.noun)}`
                : 'Nothing to import'
            }
            isDisabled={changeCount === 0}
            onPress={onConfirm}
          />
        </>
      }
    >
      {report.isGstUnstated && (
        <Card isList>
          <SwitchRow
            label="Prices in this file include GST"
            value={request.pricesIncludeGst}
            onChange={onChangeGst}
          />
        </Card>
      )}
      {report.ignoredColumns.length > 0 && (
        <AppText variant="caption" color="muted">
          Columns not imported: {report.ignoredColumns.join(', ')}
        </AppText>
      )}
    </ReportFrame>
  );
};

export default PreviewPage;
