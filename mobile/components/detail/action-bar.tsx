import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SheetAction } from '@/components/decisions/action-sheet';
import { Button, OfflineNotice, Row } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import type { KnownForm } from '@/lib/form-news';

/** In the order of the bar, with the likeliest under the thumb. */
const buttons: { action: SheetAction; tone: Tone }[] = [
  { action: 'reassign', tone: 'neutral' },
  { action: 'correct', tone: 'neutral' },
  { action: 'withdraw', tone: 'danger' },
  { action: 'reject', tone: 'danger' },
  { action: 'return', tone: 'warning' },
  { action: 'approve', tone: 'success' },
];

/** Exactly what the server allows. An administrator who also decides finds Reassign in the header. */
export function ActionBar({ form, onChoose }: { form: KnownForm; onChoose(action: SheetAction): void }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { id, allowedActions } = form;

  if (allowedActions.includes('edit')) {
    return (
      <Button
        icon="edit"
        label={t(allowedActions.includes('resubmit') ? 'decision.action.resubmit' : 'decision.action.edit')}
        onPress={() => router.push(`/form/${id}/edit`)}
      />
    );
  }
  const deciding = allowedActions.includes('approve');
  return (
    <>
      <OfflineNotice message={deciding ? t('decision.offline') : undefined} />
      <Row wrap style={styles.bar}>
        {buttons
          .filter(({ action }) => allowedActions.includes(action) && !(deciding && action === 'reassign'))
          .map(({ action, tone }) => (
            <Button
              key={action}
              variant="soft"
              tone={tone}
              icon={action === 'approve' ? 'check' : undefined}
              label={t(`decision.action.${action}`)}
              disabled={!online}
              onPress={() => onChoose(action)}
              style={action === 'approve' ? styles.main : styles.button}
            />
          ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch' },
  button: { flexGrow: 1 },
  main: { flexGrow: 3 },
});
