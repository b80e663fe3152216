import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Card, DirectionView, IconButton, MAX_CONTROL_FONT_SCALE } from '../../../shared/ui';
import type { ViewTracker } from '../application/ViewTracker';

const STEP_POINTS = 6;

export function AlignmentPanel({ tracker, onDone }: { tracker: ViewTracker; onDone: () => void }): ReactElement {
  const { t } = useTranslation('ar');
  return (
    <Card className="w-full max-w-[420px] gap-2 self-center p-3">
      <DirectionView direction="ltr" className="flex-row items-center gap-2">
        <IconButton
          icon={ChevronLeft}
          label={t('align.moveLeft')}
          onPress={() => tracker.dragAlignment(-STEP_POINTS)}
        />
        <AppText
          size="label"
          weight="Medium"
          align="center"
          className="flex-1"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {t('align.help')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('align.moveRight')}
          onPress={() => tracker.dragAlignment(STEP_POINTS)}
        />
      </DirectionView>
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="secondary"
          className="flex-1"
          label={t('align.reset')}
          onPress={() => tracker.setAlignmentDeg(0)}
        />
        <Button isCompact className="flex-1" label={t('align.done')} onPress={onDone} />
      </View>
    </Card>
  );
}
