import { LinkifyIt } from 'linkify-it';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { openLink } from '../Utils/contactLinks';
import AppText from './AppText';

const linkify = new LinkifyIt({ fuzzyLink: true })
  .add('ftp:', null)
  .add('//', null);

/** Plain `text` whose web and email addresses can be tapped. Other props go to AppText. */
const LinkedText = ({ text, ...textProps }) => {
  const links = useMemo(() => linkify.match(text) ?? [], [text]);

  return (
    <AppText selectable {...textProps}>
      {links.flatMap((link, index) => [
        text.slice(links[index - 1]?.lastIndex, link.index),
        <AppText
          key={link.index}
          role="link"
          color="link"
          onPress={() => openLink(link.url)}
          style={styles.link}
        >
          {link.raw}
        </AppText>,
      ])}
      {text.slice(links.at(-1)?.lastIndex)}
    </AppText>
  );
};

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

export default LinkedText;
