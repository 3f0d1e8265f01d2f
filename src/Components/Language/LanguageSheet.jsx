import { useMutation } from '@tanstack/react-query';
import { Fragment, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Notice, Sheet, TextField } from '@/Components/Common';
import { useActiveTest } from '@/hooks/useActiveTest';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { searchLanguages } from '@/i18n/typedText';
import { space } from '@/theme';

import { LanguageRow } from './LanguageRow';
import { PackOffer } from './PackOffer';
import { TestLanguage } from './TestLanguage';

export function LanguageSheet({ offersPack, onClose }) {
  const { t, language } = useTranslation();
  const services = useServices();
  const isInTest = useActiveTest(Boolean);
  const [query, setQuery] = useState('');
  const scroller = useRef(null);
  const isChosen = ({ tag }) => tag === language;
  const matches = searchLanguages(query).sort((a, b) => isChosen(b) - isChosen(a));

  const choice = useMutation({
    mutationFn: (tag) => services.language.choose(tag),
    onMutate: Keyboard.dismiss,
  });
  const { mutate } = choice;
  // Given to each call, this is dropped with the sheet, and cannot close one opened after it.
  const choose = useCallback(
    (tag) =>
      mutate(tag, {
        onSuccess() {
          if (!offersPack || services.packs.course().language === tag) onClose();
          // The chosen language now leads the list, with the offer of its pack.
          else scroller.current?.scrollTo({ y: 0, animated: false });
        },
      }),
    [mutate, offersPack, onClose, services],
  );

  return (
    <Sheet tall scrollRef={scroller} title={t('language.title')} onClose={onClose}>
      {isInTest && <TestLanguage />}
      <TextField
        testID="language-search"
        label={t('language.search')}
        value={query}
        onChangeText={setQuery}
        enterKeyHint="search"
      />
      {matches.length === 0 && <Notice tone="cream" text={t('language.noMatch')} />}
      <View role="radiogroup" aria-label={t('language.title')} style={styles.list}>
        {matches.map((entry) => (
          <Fragment key={entry.tag}>
            <LanguageRow {...entry} isChosen={isChosen(entry)} onChoose={choose} />
            {choice.error && entry.tag === choice.variables && (
              <Notice text={t('common.saveFailed')} />
            )}
            {offersPack && isChosen(entry) && !choice.isPending && <PackOffer onDone={onClose} />}
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
