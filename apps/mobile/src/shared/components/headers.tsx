import { sizes, spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../i18n';
import { useIsHeightLimited } from '../theme';
import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { Text } from './text';

const MAX_HEADER_SCALE = 1.15;

interface PageTitleProps {
  eyebrow?: string;
  title: string;
  numberOfLines?: number;
}

/** An eyebrow above a title. Use it inside the scrolling content when the title can be long. */
export function PageTitle({ eyebrow, title, numberOfLines }: PageTitleProps): ReactElement {
  return (
    <View>
      {eyebrow ? (
        <Text
          variant="eyebrow"
          numberOfLines={numberOfLines}
          maxFontSizeMultiplier={MAX_HEADER_SCALE}
        >
          {eyebrow}
        </Text>
      ) : null}
      <Text
        role="heading"
        variant="title"
        style={styles.pageTitle}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={MAX_HEADER_SCALE}
      >
        {title}
      </Text>
    </View>
  );
}

interface TabHeaderProps {
  eyebrow?: string;
  title: string;
  actions?: ReactNode;
}

export function TabHeader({ eyebrow, title, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <View style={styles.flexibleTitle}>
        <PageTitle eyebrow={eyebrow} title={title} numberOfLines={2} />
      </View>
      {actions && <View style={styles.tabActions}>{actions}</View>}
    </View>
  );
}

interface StackHeaderProps extends Partial<TabHeaderProps> {
  /** Repeats, inside the bar, a heading that has scrolled out of view. */
  barTitle?: string;
  backIcon?: 'back' | 'close';
  /** Defaults to `navigateBack`. */
  onBack?: () => void;
}

export function StackHeader({
  eyebrow,
  title,
  actions,
  barTitle,
  backIcon = 'back',
  onBack = navigateBack,
}: StackHeaderProps): ReactElement {
  // A second row would leave too little height for a form above the keyboard.
  const isTitleInline = useIsHeightLimited();

  return (
    <View>
      <View style={styles.bar}>
        <IconButton icon={backIcon} label={commonText(backIcon)} onPress={onBack} />
        <View style={styles.flexibleTitle}>
          {barTitle ? (
            <Text aria-hidden variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {barTitle}
            </Text>
          ) : null}
          {title && isTitleInline ? (
            <Text role="heading" variant="section" numberOfLines={2} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {title && !isTitleInline ? (
        <View style={styles.stackTitle}>
          <PageTitle eyebrow={eyebrow} title={title} numberOfLines={2} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // Literata's descenders reach below the line box.
  pageTitle: {
    marginBottom: -3,
    paddingBottom: 3,
  },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  flexibleTitle: {
    flex: 1,
  },
  tabActions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.target + spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  stackTitle: {
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
