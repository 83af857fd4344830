import Banner from '../../../Control/Banner';
import Button from '../../../Control/Button';
import { formatCount } from '@kelpie/rules/formatCount';
import ReportFrame from '../Control/ReportFrame';

const ResultPage = ({ kind, fileName, report, onRestart, onDone }) => (
  <ReportFrame
    title="Import finished"
    subtitle={fileName}
    report={report}
    banner={
      <Banner
        tone="success"
        icon="check-circle-outline"
        title={`${formatCount(report.added + report.updated, kind.noun)} imported`}
      />
    }
    footer={
      <>
        <Button
          variant="secondary"
          title="Import another file"
          onPress={onRestart}
        />
        <Button title="Done" onPress={onDone} />
      </>
    }
  />
);

export default ResultPage;
