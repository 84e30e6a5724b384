import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Draft } from '../../hooks/drafting/useDraft';
import { MAX_LENGTHS } from '../../utils/validation';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Input } from '../common/Input';
import { NoteBox } from '../common/NoteBox';
import { Sheet } from '../common/Sheet';
import { FieldFrame } from '../forms/FieldFrame';

/** Takes free-text instructions, and requests the draft again with them. */
export function DraftInstructions({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [instructions, setInstructions] = useState(draft.instructions);

  function startDraft(): void {
    setIsSheetOpen(false);
    draft.requestDraft(instructions);
  }

  return (
    <>
      <Banner
        tone="suggestion"
        icon="message-text-outline"
        title={t(draft.instructions ? 'drafting.changeInstructions' : 'drafting.addInstructions')}
        message={draft.instructions}
        onPress={() => setIsSheetOpen(true)}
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
