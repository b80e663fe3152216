import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { FLOATING_SHADOW } from './tokens';

const DURATION_MS = 6000;
// Clears the tab bar and the building page's action bar.
const BOTTOM_OFFSET = 84;

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<(message: ToastMessage) => void>(() => {});

/** Returns a function that shows a brief message above the tab bar, in place of the previous one. */
export function useShowToast(): (message: ToastMessage) => void {
  return useContext(ToastContext);
}

function Toast({ message, onDismiss }: { message: ToastMessage; onDismiss: () => void }): ReactElement {
  const position = { bottom: useSafeAreaInsets().bottom + BOTTOM_OFFSET };
  const { text, action } = message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onDismiss, DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, onDismiss]);

  return (
    <View
      testID="toast"
      className="absolute left-4 right-4 min-h-[50px] flex-row items-center gap-2 rounded-[14px] bg-inverseSurface px-4"
      style={[position, FLOATING_SHADOW]}
    >
      <AppText size="label" weight="Medium" color="onFill" className="flex-1 py-2.5">
        {text}
      </AppText>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <AppText size="label" weight="Bold" color="inverseBrand">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const dismiss = useCallback(() => setMessage(null), []);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message && <Toast message={message} onDismiss={dismiss} />}
    </ToastContext>
  );
}
