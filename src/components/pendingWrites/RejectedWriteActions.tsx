import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useToday } from '../../hooks/common/useNow';
import { useWriteQueue } from '../../hooks/sync/useQueuedWrites';
import { findEditorRoute } from '../../navigation/writeEditors';
import type { QueuedWrite } from '../../sync/writes';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Row } from '../common/Row';

/** Offers Discard, and Edit where a form can correct the write or Retry where none can. */
export function RejectedWriteActions({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useWriteQueue();
  const showError = useErrorToast();
  const editorRoute = findEditorRoute(write, useCourse().id, useToday());
  // A demoted user no longer has the form.
  const canEdit = editorRoute && navigation.getState()?.routeNames.includes(editorRoute.name);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row gap={spacing.gap}>
      <Button
        label={t('common.discard')}
        variant="danger"
        isCompact
        flex={1}
        onPress={() => setIsConfirming(true)}
      />
      {canEdit ? (
        <Button
          label={t('common.edit')}
          isCompact
          flex={1}
          onPress={() =>
            navigation.dispatch(
              CommonActions.navigate(editorRoute.name, editorRoute.params, {
                pop: editorRoute.name === 'Tabs',
              }),
            )
          }
        />
      ) : (
        <Button
          label={t('common.retry')}
          variant="outline"
          isCompact
          flex={1}
          onPress={() => queue.replaceRejectedWrite(write.id, write).catch(showError)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('pendingWrites.discardTitle')}
        message={t('pendingWrites.discardMessage')}
        confirmLabel={t('pendingWrites.confirmDiscard')}
        isDestructive
        onConfirm={() => queue.discardRejectedWrite(write.id).catch(showError)}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}
