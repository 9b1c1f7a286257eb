import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, DiscardSheet, OfflineNotice } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';

type FormSheetProps = Omit<ComponentProps<typeof ConfirmSheet>, 'visible' | 'confirmLabel'> & { edited: boolean };

/** A short form in a sheet, which asks before it drops what was typed. */
export function FormSheet({ edited, onClose, children, ...sheet }: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  return (
    <ConfirmSheet
      {...sheet}
      visible
      confirmLabel={t('common.save')}
      disabled={!online}
      onClose={edited ? () => setAsking(true) : onClose}
    >
      {children}
      <OfflineNotice />
      <DiscardSheet guard={{ asking, stay: () => setAsking(false), leave: onClose, release: onClose }} />
    </ConfirmSheet>
  );
}
