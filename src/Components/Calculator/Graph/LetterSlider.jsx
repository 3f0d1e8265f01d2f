import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDER_PARTS, sliderField } from '@/calculator/fields';
import { numberText } from '@/calculator/numberText';
import { AppText, IconButton, LeftToRight, Slider } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { space } from '@/theme';

import { Problem } from '../Problem';
import { NumberFields } from './NumberFields';

const { setTexts, stopEditing } = useCalculatorStore.getState();

const SettingsKey = memo(IconButton);

export const LetterSlider = memo(function LetterSlider({ name, error, ...slider }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const slideTo = (value) => {
    // An end that a typed value pushed out is written down, or it would follow the thumb back in.
    const reached = ['min', 'max'].filter((end) => slider[end] === slider.value);
    const changes = [['value', value], ...reached.map((end) => [end, slider[end]])];
    setTexts(
      Object.fromEntries(changes.map(([part, to]) => [sliderField(name, part), numberText(to)])),
    );
  };
  const toggle = useCallback(() => {
    stopEditing();
    setIsOpen((wasOpen) => !wasOpen);
  }, []);

  return (
    <>
      <LeftToRight style={styles.row}>
        <Slider label={name} {...slider} onChange={slideTo} style={styles.slider}>
          <AppText variant="label">{`${name} = ${numberText(slider.value)}`}</AppText>
        </Slider>
        <SettingsKey
          icon="options-outline"
          tone={isOpen ? 'picked' : 'plain'}
          label={t('calculator.slider.edit', { name })}
          aria-expanded={isOpen}
          onPress={toggle}
        />
      </LeftToRight>
      {isOpen && (
        <NumberFields
          fields={SLIDER_PARTS.map((part) => ({
            field: sliderField(name, part),
            title: t(`calculator.slider.${part}`, { name }),
            placeholder: numberText(slider[part]),
          }))}
        />
      )}
      {error && <Problem error={error} isUnfinished={isOpen} />}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  slider: { flex: 1 },
});
