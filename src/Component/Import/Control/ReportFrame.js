import { useMemo, useState } from 'react';
import Banner from '../../../Control/Banner';
import DataList from '../../../Control/DataList';
import EmptyState from '../../../Control/EmptyState';
import Screen from '../../../Control/Screen';
import Tabs from '../../../Control/Tabs';
import { formatCount } from '@kelpie/rules/formatCount';
import ImportRowCard from '../Items/ImportRowCard';

const PREVIEW_LABELS = { added: 'Add', updated: 'Update', skipped: 'Skip' };
const RESULT_LABELS = {
  added: 'Added',
  updated: 'Updated',
  skipped: 'Skipped',
};
const OUTCOMES = Object.keys(RESULT_LABELS);

const renderRow = ({ item }) => <ImportRowCard row={item} />;

// Rows with a problem come before those that are merely up to date.
const selectRows = (rows, outcome) =>
  rows
    .filter(row => row.outcome === outcome)
    .sort(
      (left, right) =>
        Boolean(left.isUpToDate) - Boolean(right.isUpToDate) ||
        left.rowNumber - right.rowNumber,
    );

/** A Screen with the rows of `report` in a tab for each outcome, under `children`. */
const ReportFrame = ({ report, isPreview, children, ...screenProps }) => {
  const [outcome, setOutcome] = useState(
    OUTCOMES.find(name => report[name] > 0),
  );
  const rows = useMemo(
    () => selectRows(report.rows, outcome),
    [report, outcome],
  );
  const problemCount =
    report.skipped - report.rows.filter(row => row.isUpToDate).length;

  const labels = isPreview ? PREVIEW_LABELS : RESULT_LABELS;
  const options = OUTCOMES.map(value => ({
    value,
    label: labels[value],
    count: report[value],
  }));

  return (
    <Screen
      isScrollable={false}
      toolbar={<Tabs options={options} value={outcome} onChange={setOutcome} />}
      {...screenProps}
    >
      <DataList
        key={outcome}
        data={rows}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="table-large"
            title={`No rows ${isPreview ? 'will be' : 'were'} ${outcome}`}
          />
        }
        header={
          <>
            {problemCount > 0 && (
              <Banner
                isInline
                tone="warning"
                icon="alert-outline"
                title={`${formatCount(problemCount, 'row')} left out`}
                message="You can fix the file and import it again."
                action={
                  outcome !== 'skipped' && {
                    title: 'See why',
                    onPress: () => setOutcome('skipped'),
                  }
                }
              />
            )}
            {children}
          </>
        }
      />
    </Screen>
  );
};

export default ReportFrame;
