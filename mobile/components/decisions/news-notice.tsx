import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import type { FormNews, KnownForm } from '@/lib/form-news';
import { joinFacts } from '@/lib/form-text';
import { changeLines, entryHeadline } from '@/lib/timeline-text';

const entriesShown = 3;

interface NewsNoticeProps extends Pick<ComponentProps<typeof InlineNotice>, 'action' | 'dismiss'> {
  form: KnownForm;
  news: FormNews | null;
  advice?: string;
}

/** "This form changed; reloaded", then who did what and when. */
export function NewsNotice({ form, news, advice, ...buttons }: NewsNoticeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = (news?.entries ?? [])
    .filter((entry) => entry.action !== 'skip')
    .slice(-entriesShown)
    .flatMap((entry) => [
      joinFacts(entryHeadline(t, entry), format.dateTime(entry.at)),
      ...changeLines(t, format, entry),
    ]);
  if (news?.entries.length === 0) lines.push(t('decision.news.edited', { name: form.requesterName }));

  return (
    <InlineNotice tone="warning" icon="update" title={t('problems.codes.version_conflict')} {...buttons}>
      {[...lines, ...(advice ? [advice] : [])].map((line, index) => (
        <Text key={index} variant="small">
          {line}
        </Text>
      ))}
    </InlineNotice>
  );
}
