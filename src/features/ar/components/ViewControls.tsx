import { clsx } from 'clsx';
import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText, Chip, Icon, IconButton, MAX_CONTROL_FONT_SCALE } from '../../../shared/ui';
import { SampleBadge } from '../../catalog';
import { BedroomChip, PriceModeControl } from '../../settings';
import type { ViewSummary } from '../application/ViewTracker';

const NARROW_SCREEN_WIDTH = 360;

export function TopControls({ onExitDemo }: { onExitDemo?: () => void }): ReactElement {
  const { t } = useTranslation('ar');
  // A second row of controls would cost a small screen one of its labels.
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <View className={clsx('flex-row flex-wrap items-center', isNarrow ? 'gap-x-1 px-2' : 'gap-x-2 px-4')}>
      <PriceModeControl isFloating />
      <BedroomChip isFloating />
      {onExitDemo && (
        <Pressable
          role="button"
          aria-label={t('actions.exitDemo')}
          onPress={onExitDemo}
          className="ms-auto min-h-11 justify-center active:opacity-70"
        >
          <View className="min-h-9 flex-row items-center gap-1 rounded-full bg-warning px-3">
            <AppText size="label" weight="SemiBold" color="onWarning" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {t('demo')}
            </AppText>
            {!isNarrow && <Icon icon={X} size={14} color="onWarning" />}
          </View>
        </Pressable>
      )}
    </View>
  );
}

interface BottomControlsProps {
  radar: ReactElement;
  summary: ViewSummary | null;
  isAligned: boolean;
  shouldShowOccluded: boolean;
  onToggleOccluded: () => void;
  onAlign: () => void;
  onOpenList: () => void;
}

function RemainderChip(props: BottomControlsProps): ReactElement | null {
  const { summary, shouldShowOccluded, onToggleOccluded, onOpenList } = props;
  const { t } = useTranslation('ar');
  const chipProps = { testID: 'ar-remainder-chip', icon: Layers, isFloating: true };
  if (shouldShowOccluded) {
    return <Chip {...chipProps} isSelected label={t('remainder.hide')} onPress={onToggleOccluded} />;
  }
  const total = summary ? summary.inView.length - summary.labelled.length : 0;
  if (summary?.inView.some(target => target.isOccluded)) {
    return <Chip {...chipProps} label={t('remainder.behind', { total })} onPress={onToggleOccluded} />;
  }
  return total > 0 ? <Chip {...chipProps} label={t('remainder.more', { total })} onPress={onOpenList} /> : null;
}

export function BottomControls(props: BottomControlsProps): ReactElement {
  const { t } = useTranslation('ar');
  return (
    <View className="flex-row items-end gap-1">
      {props.radar}
      <View className="flex-1 items-center gap-1">
        <SampleBadge />
        <RemainderChip {...props} />
      </View>
      <View className="gap-2">
        <IconButton
          icon={MoveHorizontal}
          variant={props.isAligned ? 'filled' : 'floating'}
          label={t('align.start')}
          onPress={props.onAlign}
        />
        <IconButton icon={List} variant="floating" label={t('list.title')} onPress={props.onOpenList} />
      </View>
    </View>
  );
}

/** Text that stays legible over any camera image. */
export function OverlayText({ text, size }: { text: string; size: 'tiny' | 'label' }): ReactElement {
  return (
    <View className={clsx('self-center rounded-card bg-screen/75', size === 'tiny' ? 'px-2' : 'px-4 py-2')}>
      <AppText size={size} align="center" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}
