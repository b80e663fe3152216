import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSystemScheme } from './theme';
import { COLORS } from './tokens';
import { useBackButton } from './useBackButton';

const CORNER_RADIUS = 24;
const EDGE_MARGIN = 16;

export type SheetProps = PropsWithChildren<{ isOpen: boolean; title: string; onClose: () => void }>;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.cancel')}
    />
  );
}

/**
 * A modal bottom sheet as tall as its content, which scrolls when it does not fit. The content renders at the app's
 * root, so it has the app's theme and no screen's context.
 */
export function Sheet({ isOpen, title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = COLORS[useSystemScheme()];
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that the user already closed would keep it from ever opening again.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      isPresentedRef.current = true;
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useBackButton(isOpen ? onClose : null);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      topInset={insets.top + EDGE_MARGIN}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: CORNER_RADIUS }}
      handleIndicatorStyle={{ backgroundColor: colors.divider }}
      onDismiss={() => {
        isPresentedRef.current = false;
        onClose();
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="px-4"
          style={{ paddingBottom: insets.bottom + EDGE_MARGIN }}
        >
          <View className="-me-2 flex-row items-center gap-2 pb-1">
            <AppText role="heading" size="heading" weight="Bold" className="flex-1">
              {title}
            </AppText>
            <IconButton icon={X} color="textSecondary" label={t('actions.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
