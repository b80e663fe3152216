import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { useIsRightToLeft } from '../i18n';
import { AppText } from './AppText';

export function SectionTitle({ title, className }: { title: string; className?: string }): ReactElement {
  // Letter spacing breaks the joins of Arabic script.
  const hasLetterSpacing = !useIsRightToLeft();
  return (
    <AppText
      role="heading"
      size="caption"
      weight="SemiBold"
      color="textSecondary"
      className={clsx('uppercase', hasLetterSpacing && 'tracking-[0.5px]', className)}
    >
      {title}
    </AppText>
  );
}
