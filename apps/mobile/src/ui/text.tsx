import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, useColors } from './theme';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
    />
  );
}

/** Secondary text. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="muted" {...props} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }): ReactNode {
  return <Text variant="bodyStrong" role="heading" aria-level={level} {...props} />;
}
