import { formatSiteAddress } from '@kelpie/rules/customers/siteAddress';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../../Control/Card';
import Divider from '../../../Control/Divider';
import ListRow from '../../../Control/ListRow';
import { MIN_TARGET_SIZE, spacing } from '../../../Themes';
import {
  openDialler,
  openMailApp,
  openMaps,
} from '../../../Utils/contactLinks';

/** A customer's name over links to the address of `site`, their phone and their email. */
const ContactCard = ({ customer, site, onNamePress, onAddSite }) => {
  const links = [
    {
      icon: 'map-marker-outline',
      action: 'Navigate to',
      text: formatSiteAddress(site),
      onPress: () => openMaps(site),
    },
    {
      icon: 'phone-outline',
      action: 'Call',
      text: customer.phone,
      onPress: () => openDialler(customer.phone),
    },
    {
      icon: 'email-outline',
      action: 'Email',
      text: customer.email,
      onPress: () => openMailApp(customer.email),
    },
  ].filter(link => link.text);
  const linkRowProps = {
    titleColor: 'link',
    titleVariant: 'bodyMedium',
    hasChevron: false,
    style: styles.link,
  };

  return (
    <Card isList>
      <ListRow
        title={customer.name}
        titleVariant="heading"
        onPress={onNamePress}
      />
      {onAddSite && !site.siteAddress && (
        <>
          <Divider />
          <ListRow
            icon="map-marker-plus-outline"
            title="Add the site address"
            onPress={onAddSite}
            {...linkRowProps}
          />
        </>
      )}
      {links.map(({ icon, action, text, onPress }) => (
        <Fragment key={icon}>
          <Divider />
          <ListRow
            role="link"
            aria-label={`${action} ${text}`}
            icon={icon}
            title={text}
            onPress={onPress}
            {...linkRowProps}
          />
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, gap: spacing.sm },
});

export default ContactCard;
