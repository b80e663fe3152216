import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useIsRightToLeft } from '../i18n';
import { AppText } from './AppText';
import { useColors, useFontFamily, useThemeScheme } from './theme';
import { FONT_SIZES } from './tokens';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  // A sheet rises above the keyboard once it knows that one of its fields has the focus.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  const [isFocused, setIsFocused] = useState(false);
  const inputStyle = {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: useFontFamily('Medium'),
    fontSize: FONT_SIZES.large.size,
    textAlign: useIsRightToLeft() ? 'right' : 'left',
  } as const;
  const restingBorderClass = isFocused ? 'border-brand' : 'border-textSecondary/30';
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText aria-hidden size="label" weight="Medium" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-3 rounded-[14px] border bg-surface px-3.5',
          error ? 'border-dangerText' : restingBorderClass,
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={useThemeScheme()}
          style={[inputStyle, style]}
          onFocus={event => {
            setIsFocused(true);
            sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target: event.nativeEvent.target });
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <AppText role="alert" size="caption" color="dangerText">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
