import { MAX_NOTE_LENGTH } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ScreenHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Plate } from '@/components/vehicles/Plate';
import { useDeferredLeave } from '@/hooks/useDeferredLeave';
import { useNoteForm } from '@/hooks/useNoteForm';
import { useNotePhotoPicker } from '@/hooks/useNotePhotoPicker';
import { useIsOffline } from '@/hooks/useSyncStatus';
import type { DisplayedOrder } from '@/lib/displayedTypes';
import type { NoteDraft } from '@/services/noteDrafts';

import { DraftPhotos } from './DraftPhotos';

interface NoteComposerProps {
  order: DisplayedOrder;
  initialDraft: NoteDraft;
}

export function NoteComposer({ order, initialDraft }: NoteComposerProps): ReactNode {
  const { t } = useTranslation();
  const form = useNoteForm(order, initialDraft);
  const picker = useNotePhotoPicker(order.id, form.addPhoto);
  const isOffline = useIsOffline();
  const isImporting = picker.importingCount > 0;

  useDeferredLeave(isImporting);

  return (
    <Screen
      header={
        <ScreenHeader isForm title={t('notes.composer.title')}>
          {form.hasContent && (
            <IconButton
              icon="delete"
              label={t('notes.composer.discard')}
              isDisabled={isImporting}
              onPress={form.discardDraft}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          <ErrorBanner error={form.error} />
          {!form.isDraftStored && !form.error && (
            <Banner message={t('notes.composer.draftNotStored')} />
          )}
          <Button label={t('notes.composer.post')} isDisabled={isImporting} onPress={form.submit} />
        </>
      }
    >
      <Row>
        <Plate regNo={order.vehicle.regNo} />
        <Text variant="label" color="textSecondary" numberOfLines={2}>
          {order.description}
        </Text>
      </Row>

      {isOffline && <Banner tone="warning" icon="offline" message={t('notes.composer.offline')} />}

      <TextField
        label={t('notes.composer.textLabel')}
        placeholder={t('notes.composer.placeholder')}
        value={form.text}
        onChangeText={form.changeText}
        error={form.textError}
        hint={form.isDraftStored ? t('notes.composer.draftStored') : undefined}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
        // With photos in the draft, the keyboard would cover them.
        autoFocus={initialDraft.photoIds.length === 0}
        autoCapitalize="sentences"
        style={styles.input}
      />

      <DraftPhotos photoIds={form.photoIds} picker={picker} onRemove={form.removePhoto} />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 132, maxHeight: 260 } });
