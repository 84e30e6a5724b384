import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/common/useIsOnline';
import {
  BLOCKED_REASON_NAMES,
  getStoredBlockedReason,
  type BlockedReasonName,
} from '../../utils/tasks/blockedReasons';
import { MAX_LENGTHS } from '../../utils/validation';
import { ActionTile } from '../common/ActionTile';
import type { BadgeProps } from '../common/Badge';
import { Button } from '../common/Button';
import { Input } from '../common/Input';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { FieldFrame } from '../forms/FieldFrame';

const TILES_PER_ROW = 3;
const TILE_ROWS = [
  BLOCKED_REASON_NAMES.slice(0, TILES_PER_ROW),
  BLOCKED_REASON_NAMES.slice(TILES_PER_ROW),
];

const REASON_APPEARANCES: Record<BlockedReasonName, Omit<BadgeProps, 'label'>> = {
  machine: { icon: 'engine-off-outline', tone: 'danger' },
  wet: { icon: 'weather-pouring', tone: 'info' },
  frost: { icon: 'snowflake', tone: 'info' },
  golfers: { icon: 'golf', tone: 'success' },
  materials: { icon: 'package-variant', tone: 'warning' },
  closed: { icon: 'hand-back-right-outline', tone: 'warning' },
};

interface BlockedSheetProps {
  isOpen: boolean;
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

export function BlockedSheet({ onConfirm, ...sheetProps }: BlockedSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [typedReason, setTypedReason] = useState('');

  function confirmReason(reason: string): void {
    sheetProps.onClose();
    setTypedReason('');
    onConfirm(reason);
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('taskDetail.blockedSheet.title')}
      subtitle={t(`taskDetail.blockedSheet.${isOnline ? 'subtitle' : 'offlineSubtitle'}`)}
      footer={
        <Button
          label={t('taskDetail.blockedSheet.submit')}
          isDisabled={typedReason.trim() === ''}
          onPress={() => confirmReason(typedReason.trim())}
        />
      }
    >
      {TILE_ROWS.map((names) => (
        <Row key={names.join()} gap={10}>
          {names.map((name) => (
            <ActionTile
              key={name}
              {...REASON_APPEARANCES[name]}
              label={t(`taskDetail.blockedReasons.${name}`)}
              onPress={() => confirmReason(getStoredBlockedReason(name))}
            />
          ))}
        </Row>
      ))}
      <FieldFrame label={t('taskDetail.blockedSheet.otherReason')}>
        <Input
          aria-label={t('taskDetail.blockedSheet.otherReason')}
          value={typedReason}
          onChangeText={setTypedReason}
          maxLength={MAX_LENGTHS.shortText}
          returnKeyType="done"
        />
      </FieldFrame>
    </Sheet>
  );
}
