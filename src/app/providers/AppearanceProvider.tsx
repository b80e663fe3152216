import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { useIsRightToLeft } from '../../shared/i18n';
import { DirectionView, ThemeScope, useSystemScheme } from '../../shared/ui';

/** The layout direction is a style of the root view, so a change of language needs no restart. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useSystemScheme();
  return (
    <ThemeScope scheme={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <DirectionView direction={useIsRightToLeft() ? 'rtl' : 'ltr'} className="flex-1 bg-screen">
        {children}
      </DirectionView>
    </ThemeScope>
  );
}
