import type { Tone } from '../../theme/colors';
import type { AreaKind, AreaRead } from '../../types/api';
import { isGroup } from '../../utils/areas/areas';
import type { IconName } from '../common/Icon';

interface AreaAppearance {
  icon: IconName;
  tone: Tone;
}

export const AREA_KIND_APPEARANCES: Record<AreaKind, AreaAppearance> = {
  green: { icon: 'golf', tone: 'success' },
  tee: { icon: 'golf-tee', tone: 'info' },
  fairway: { icon: 'texture-box', tone: 'success' },
  rough: { icon: 'grass', tone: 'success' },
  bunker: { icon: 'grain', tone: 'warning' },
  other: { icon: 'shape-outline', tone: 'neutral' },
};

export function getAreaAppearance(area: AreaRead): AreaAppearance {
  const appearance = AREA_KIND_APPEARANCES[area.kind];
  return isGroup(area) ? { ...appearance, icon: 'layers-triple-outline' } : appearance;
}
