import {
  type ColorName,
  fontFamilies,
  type TextVariant,
  typography,
  type TypographyStyle,
} from '@oftentold/tokens';
import { createContext, type ReactElement, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTextScale, useTheme } from '../theme';

const DEFAULT_MAX_SCALE = 2.4;

// Headings are already large, so they scale less than body text, as the system's text styles do.
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  timer: 1.25,
  title: 1.3,
  section: 1.5,
  cardTitle: 1.7,
  eyebrow: 1.5,
};

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  eyebrow: 'primary',
  secondary: 'textSecondary',
  caption: 'textSecondary',
  mono: 'textSecondary',
};

const IsNestedContext = createContext(false);

interface TextProps extends NativeTextProps {
  /** Defaults to `body`. Nested text without a variant inherits its parent's style. */
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Applies to the serif variants. */
  isItalic?: boolean;
}

function scaleTypography(style: TypographyStyle, scale: number): TypographyStyle {
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}

export function Text({
  variant,
  color,
  align,
  isItalic = false,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textScale = useTextScale();
  const isInheriting = useContext(IsNestedContext) && variant === undefined;
  const ownVariant = variant ?? 'body';
  const maxScale = maxFontSizeMultiplier ?? MAX_SCALES[ownVariant] ?? DEFAULT_MAX_SCALE;

  return (
    <NativeText
      {...textProps}
      maxFontSizeMultiplier={isInheriting ? undefined : maxScale}
      style={[
        !isInheriting && scaleTypography(typography[ownVariant], Math.min(textScale, maxScale)),
        !isInheriting && { color: colors[DEFAULT_COLORS[ownVariant] ?? 'textPrimary'] },
        color && { color: colors[color] },
        align && { textAlign: align },
        isItalic && { fontFamily: fontFamilies.serifItalic },
        style,
      ]}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}
