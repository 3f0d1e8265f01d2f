import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { useEnglishBeside } from '@/stores/useEnglishBeside';

import { GlossarySheet } from './GlossarySheet';
import { ReadAloudButton } from './ReadAloudButton';
import { useEnglishHelp } from './useEnglishHelp';

/** The row of reading aids under a prompt or a step. `prose` is what can be read aloud. */
export function LanguageTools({ prose, style }) {
  const { t } = useTranslation();
  const { isTranslated, glossary, voice } = useEnglishHelp();
  const { isOn, toggle } = useEnglishBeside();
  const [isGlossaryOpen, setGlossaryOpen] = useState(false);
  if (!isTranslated && glossary.length === 0 && !voice) return null;

  return (
    <View style={[styles.tools, style]}>
      {isTranslated && (
        <Button
          compact
          role="switch"
          aria-checked={isOn}
          tone={isOn ? 'picked' : 'plain'}
          icon={isOn ? 'checkmark' : 'language'}
          title={t('language.english.name')}
          label={t('language.english.show')}
          onPress={toggle}
          style={styles.tool}
        />
      )}
      {glossary.length > 0 && (
        <Button
          compact
          tone="plain"
          icon="book-outline"
          title={t('language.glossary.title')}
          onPress={() => setGlossaryOpen(true)}
          style={styles.tool}
        />
      )}
      {voice && <ReadAloudButton prose={prose} voice={voice} inEnglish={!isTranslated} />}
      {isGlossaryOpen && <GlossarySheet words={glossary} onClose={() => setGlossaryOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6 },
  tool: { flexShrink: 1 },
});
