import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common';
import { colors, fonts, space, textStyles } from '@/theme';
import { displayedTex, hasMath, splitParagraphs } from '@/typeset/splitProse';

import { Formula } from './Formula';
import { MathParagraph } from './MathParagraph';

const MEDIUM_FONTS = [fonts.body, fonts.headingMedium];

/**
 * Text with math in `\(…\)`, and a paragraph to each line. A paragraph that is only a formula is
 * displayed: centred among other paragraphs, and aligned like text when it is all there is.
 */
export const Prose = memo(function Prose({
  text,
  variant = 'body',
  color = colors.ink,
  centered,
  style,
  ...props
}) {
  const paragraphs = splitParagraphs(text);
  const look = { variant, color };

  if (paragraphs.length === 1) {
    return (
      <Paragraph text={paragraphs[0]} centered={centered} style={style} {...look} {...props} />
    );
  }
  return (
    <View style={[styles.paragraphs, style]} {...props}>
      {paragraphs.map((paragraph, index) => (
        <Paragraph
          key={index}
          text={paragraph}
          centered={centered || Boolean(displayedTex(paragraph))}
          {...look}
        />
      ))}
    </View>
  );
});

function Paragraph({ text, variant, style, ...props }) {
  if (!hasMath(text)) {
    return (
      <AppText variant={variant} style={style} {...props}>
        {text}
      </AppText>
    );
  }

  const { fontFamily, fontSize, lineHeight } = textStyles[variant];
  const bold = !MEDIUM_FONTS.includes(fontFamily);
  const tex = displayedTex(text);
  if (!tex) {
    return <MathParagraph text={text} variant={variant} bold={bold} style={style} {...props} />;
  }
  const line = [{ minHeight: lineHeight }, style];
  return (
    <View style={[styles.displayed, line]}>
      <Formula tex={tex} size={fontSize} bold={bold} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: space.sm, maxWidth: '100%' },
  displayed: { justifyContent: 'center', maxWidth: '100%' },
});
