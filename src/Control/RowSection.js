import { Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';
import SectionTitle from './SectionTitle';

/** A card with one row for each of `items`, under an optional `title`. Renders nothing without any. */
const RowSection = ({ title, items, renderRow }) =>
  items.length > 0 && (
    <>
      {Boolean(title) && <SectionTitle>{title}</SectionTitle>}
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
