import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, LoadingState, ProgressBar, Text } from '@/components/ui';

interface ImportProgressProps {
  dryRun: boolean;
  /** From 0 to 1. */
  sent: number;
  rows: number | undefined;
}

/** The upload is measured. The server's work is one transaction, so only its time can be shown. */
export function ImportProgress({ dryRun, sent, rows }: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((before) => before + 1), 1000);
    return () => clearInterval(timer);
  }, []);

  const working = dryRun ? t('peopleImport.checking') : t('peopleImport.importing', { count: rows });
  const stage = sent < 1 ? t('peopleImport.sending') : working;
  return (
    <Card>
      <Text weight="medium" centered role="status">
        {stage}
      </Text>
      {sent < 1 ? <ProgressBar label={stage} value={sent} /> : <LoadingState small />}
      {seconds >= 3 && (
        <Text variant="small" color="muted" centered>
          {t('peopleImport.elapsed', { seconds })}
        </Text>
      )}
    </Card>
  );
}
