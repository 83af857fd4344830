import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import Card from '../../../Control/Card';
import Divider from '../../../Control/Divider';
import ListRow from '../../../Control/ListRow';
import SectionTitle from '../../../Control/SectionTitle';

/** A titled card of rows. Each link holds ListRow props, and opens its `route` with `params`. */
const LinkSection = ({ title, links, params }) => {
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card isList>
        {links.map(({ route, ...rowProps }, index) => (
          <Fragment key={rowProps.title}>
            {index > 0 && <Divider />}
            <ListRow
              onPress={() => navigation.navigate(route, params)}
              {...rowProps}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
};

export default LinkSection;
