import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../Hooks/useHasLargeText';
import { spacing } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row of a card or sheet. With `onPress` it is tappable and, unless `hasChevron` is false, ends in a chevron. */
const ListRow = ({
  icon,
  iconColor = 'link',
  title,
  titleColor = 'text',
  titleVariant = 'body',
  subtitle,
  value,
  trailing,
  hasChevron = true,
  style,
  ...containerProps
}) => {
  const hasLargeText = useHasLargeText();
  const isTappable = Boolean(containerProps.onPress);
  const Container = isTappable ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={[styles.content, hasLargeText && styles.wrappingContent]}>
        <View style={[styles.titles, hasLargeText && styles.wideTitles]}>
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText
            color="muted"
            align="right"
            style={!hasLargeText && styles.value}
          >
            {value}
          </AppText>
        )}
        {Boolean(trailing) && <View>{trailing}</View>}
      </View>
      {isTappable && hasChevron && (
        <Icon name="chevron-right" color="muted" style={styles.chevron} />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  wrappingContent: { flexWrap: 'wrap' },
  titles: { flex: 1 },
  // Only something as narrow as a switch stays beside the titles.
  wideTitles: { minWidth: '70%' },
  value: { maxWidth: '55%' },
  chevron: { marginHorizontal: -spacing.xs },
});

export default ListRow;
