import { useState } from 'react';
import CashForm from './CashForm';
import CashResult from './CashResult';

const CashTab = props => {
  const [recordedCash, setRecordedCash] = useState(null);

  return recordedCash ? (
    <CashResult {...props} cash={recordedCash} />
  ) : (
    <CashForm {...props} onRecorded={setRecordedCash} />
  );
};

export default CashTab;
