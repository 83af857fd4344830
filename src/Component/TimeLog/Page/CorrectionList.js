import SectionTitle from '../../../Control/SectionTitle';
import CorrectionCard from '../Items/CorrectionCard';

/** Values that were replaced or removed, under `title`. Renders nothing without any. */
const CorrectionList = ({ title, corrections = [] }) =>
  corrections.length > 0 && (
    <>
      <SectionTitle>{title}</SectionTitle>
      {corrections.map(correction => (
        <CorrectionCard key={correction.id} correction={correction} />
      ))}
    </>
  );

export default CorrectionList;
