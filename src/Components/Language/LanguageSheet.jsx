import { useMutation } from '@tanstack/react-query';
import { Fragment, useState } from 'react';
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
  // The language in use leads the list, and rows stay where they are while the sheet is open.
  const [leader] = useState(language);
  const matches = searchLanguages(query).sort((a, b) => (b.tag === leader) - (a.tag === leader));

  const choice = useMutation({
    mutationFn: (tag) => services.language.choose(tag),
    onMutate: Keyboard.dismiss,
    onSuccess(_result, tag) {
      if (!offersPack || services.packs.course().language === tag) onClose();
    },
  });

  return (
    <Sheet tall title={t('language.title')} onClose={onClose}>
      {isInTest && language === leader && <TestLanguage />}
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
            <LanguageRow {...entry} isChosen={entry.tag === language} onChoose={choice.mutate} />
            {choice.error && entry.tag === choice.variables && (
              <Notice text={t('common.saveFailed')} />
            )}
            {offersPack && entry.tag === language && <PackOffer onDone={onClose} />}
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
