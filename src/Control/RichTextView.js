// Metro defers a named import until its first use, but not a default import.
import { RenderHTML } from '@native-html/render';
import { useWindowDimensions } from 'react-native';
import { useStyles } from '../Hooks/useStyles';
import { MAX_FONT_SCALE, fonts, spacing, typography } from '../Themes';
import { openLink } from '../Utils/contactLinks';

const SYSTEM_FONTS = Object.values(fonts);
const TEXT_PROPS = { selectable: true, maxFontSizeMultiplier: MAX_FONT_SCALE };
const RENDERER_PROPS = { a: { onPress: (_event, url) => openLink(url) } };

const isWithin = (element, tagNames) =>
  Boolean(element) &&
  (tagNames.includes(element.name) || isWithin(element.parent, tagNames));

// Bold italic is a font family of its own, which nested tag styles cannot express.
const DOM_VISITORS = {
  onElement(element) {
    if (isWithin(element, ['b', 'strong']) && isWithin(element, ['i', 'em'])) {
      element.attribs.class = 'boldItalic';
    }
  },
};

/** Shows HTML that the server has sanitised, such as a sent reply or a signature. */
const RichTextView = ({ html }) => {
  const { base, tags, classes } = useStyles(createStyles);
  const { width } = useWindowDimensions();

  return (
    <RenderHTML
      source={{ html }}
      contentWidth={width}
      baseStyle={base}
      tagsStyles={tags}
      classesStyles={classes}
      systemFonts={SYSTEM_FONTS}
      domVisitors={DOM_VISITORS}
      defaultTextProps={TEXT_PROPS}
      renderersProps={RENDERER_PROPS}
      enableExperimentalBRCollapsing
    />
  );
};

const createStyles = palette => {
  const bold = { fontFamily: fonts.bold, fontWeight: 'normal' };
  const italic = { fontFamily: fonts.italic, fontStyle: 'normal' };
  const block = { marginTop: spacing.xs, marginBottom: spacing.xs };

  return {
    base: { ...typography.body, color: palette.text },
    tags: {
      a: { color: palette.link, textDecorationColor: palette.link },
      b: bold,
      strong: bold,
      i: italic,
      em: italic,
      li: { paddingLeft: spacing.xs },
      p: block,
      ul: block,
      ol: block,
    },
    classes: { boldItalic: { fontFamily: fonts.boldItalic } },
  };
};

export default RichTextView;
