import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, LeftToRight, useWriting } from '@/Components/Common';
import { EnglishNote } from '@/Components/Language/EnglishNote';
import { useEnglishHelp } from '@/Components/Language/useEnglishHelp';
import { isLatinSentence } from '@/i18n/bidi';
import { colors, fonts, space, textStyles } from '@/theme';
import { displayedTex, hasMath, splitParagraphs } from '@/typeset/splitProse';

import { Formula } from './Formula';
import { MathParagraph } from './MathParagraph';

const MEDIUM_FONTS = [fonts.body, fonts.headingMedium];

/**
 * Text with math in `\(…\)`, and a paragraph to each line. A paragraph that is only a formula is
 * displayed: centred among other paragraphs, and aligned like text when it is all there is.
 * Its English follows it while the student has that switched on, unless it is set `alone`.
 * A `ref` is given the first paragraph.
 */
export const Prose = memo(function Prose({ alone, style, ...props }) {
  const english = useEnglishHelp().shownEnglish.get(props.text);
  if (alone || !english) return <Paragraphs style={style} {...props} />;

  const variant = props.variant === 'prompt' ? 'body' : 'support';
  return (
    <View style={style}>
      <Paragraphs {...props} />
      <EnglishNote>
        <Paragraphs text={english} variant={variant} color={colors.softInk} />
      </EnglishNote>
    </View>
  );
});

function Paragraphs({
  ref,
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
      <Paragraph
        ref={ref}
        text={paragraphs[0]}
        centered={centered}
        style={style}
        {...look}
        {...props}
      />
    );
  }
  return (
    <View style={[styles.paragraphs, style]} {...props}>
      {paragraphs.map((paragraph, index) => (
        <Paragraph
          key={index}
          ref={index === 0 ? ref : undefined}
          text={paragraph}
          centered={centered || Boolean(displayedTex(paragraph))}
          {...look}
        />
      ))}
    </View>
  );
}

function Paragraph({ text, variant, style, ...props }) {
  const { direction } = useWriting();
  if (direction === 'rtl' && isLatinSentence(text)) {
    return (
      <LeftToRight style={style}>
        <Paragraph text={text} variant={variant} {...props} />
      </LeftToRight>
    );
  }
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
