import { bulkLimit } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OfflineNotice, Row, Text } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';

interface SelectionBarProps {
  count: number;
  /** Absent once there is nothing more to select. */
  onSelectAll?(): void;
  onClear(): void;
  onApprove(): void;
}

export function SelectionBar({ count, onSelectAll, onClear, onApprove }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const hint = count === 0 ? t('inbox.select.hint') : count >= bulkLimit && t('inbox.select.limit', { count });
  return (
    <>
      <OfflineNotice message={t('decision.offline')} />
      {hint && (
        <Text variant="small" color="muted" centered>
          {hint}
        </Text>
      )}
      <Row>
        <Button
          grow
          variant="soft"
          tone="neutral"
          label={t(onSelectAll ? 'inbox.select.all' : 'inbox.select.none')}
          onPress={onSelectAll ?? onClear}
        />
        <Button
          grow
          label={count > 0 ? t('inbox.select.approve', { count }) : t('decision.action.approve')}
          disabled={count === 0 || !online}
          onPress={onApprove}
        />
      </Row>
    </>
  );
}
