/** A preset reason is stored in English, so that each reader sees it in their own language. */

import { i18n } from '../../i18n';
import en from '../../i18n/en.json';

export type BlockedReasonName = keyof typeof en.taskDetail.blockedReasons;

export const BLOCKED_REASON_NAMES: BlockedReasonName[] = [
  'machine',
  'wet',
  'frost',
  'golfers',
  'materials',
  'closed',
];

export function getStoredBlockedReason(name: BlockedReasonName): string {
  return en.taskDetail.blockedReasons[name];
}

/** Returns a preset in the user's language, and any other reason as it was typed. */
export function getBlockedReasonLabel(storedReason: string): string {
  const name = BLOCKED_REASON_NAMES.find(
    (preset) => getStoredBlockedReason(preset) === storedReason,
  );
  return name ? i18n.t(`taskDetail.blockedReasons.${name}`) : storedReason;
}
