import { Fragment } from 'react';
import Card from '../../../Control/Card';
import Divider from '../../../Control/Divider';
import SectionTitle from '../../../Control/SectionTitle';

/** A titled card with one row for each of `items`. Renders nothing without any. */
const RowSection = ({ title, items, renderRow }) =>
  items.length > 0 && (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card isList>
        {items.map((item, index) => (
          <Fragment key={item.id ?? index}>
            {index > 0 && <Divider />}
            {renderRow(item, index)}
          </Fragment>
        ))}
      </Card>
    </>
  );

export default RowSection;
