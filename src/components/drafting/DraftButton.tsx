import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { Draft } from '../../hooks/drafting/useDraft';
import { MAX_LENGTHS } from '../../utils/validation';
import { Button } from '../common/Button';
import { Input } from '../common/Input';
import { NoteBox } from '../common/NoteBox';
import { Sheet } from '../common/Sheet';
import { FieldFrame } from '../forms/FieldFrame';

/** Drafts in one tap, unless the server takes instructions: then it asks for those first. */
export function DraftButton({ draft, onStart }: { draft: Draft; onStart: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [instructions, setInstructions] = useState('');

  function startDraft(): void {
    setIsSheetOpen(false);
    draft.requestDraft(instructions);
    onStart();
  }

  return (
    <>
      <Button
        label={t('drafting.title')}
        icon={isNarrow ? undefined : 'creation'}
        variant="suggestion"
        flex={1}
        isBusy={draft.isLoading}
        onPress={draft.acceptsInstructions && isOnline ? () => setIsSheetOpen(true) : startDraft}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('drafting.title')}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t('drafting.start')} icon="creation" onPress={startDraft} />}
      >
        <NoteBox tone="suggestion" text={t('drafting.explanation')} />
        <FieldFrame label={t('drafting.instructions')} isOptional>
          <Input
            aria-label={t('drafting.instructions')}
            placeholder={t('drafting.instructionsPlaceholder')}
            value={instructions}
            onChangeText={setInstructions}
            maxLength={MAX_LENGTHS.longText}
            multiline
          />
        </FieldFrame>
      </Sheet>
    </>
  );
}
