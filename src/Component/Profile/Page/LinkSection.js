import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../Control/ListRow';
import RowSection from '../../../Control/RowSection';

/** Each link holds ListRow props, and opens its `route` with `params`. */
const LinkSection = ({ title, links, params }) => {
  const navigation = useNavigation();

  const renderLink = ({ route, ...rowProps }) => (
    <ListRow onPress={() => navigation.navigate(route, params)} {...rowProps} />
  );

  return <RowSection title={title} items={links} renderRow={renderLink} />;
};

export default LinkSection;
