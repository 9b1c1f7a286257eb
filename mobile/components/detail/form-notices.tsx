import type { FormFlag, FormView } from '@hr-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StandInOffer } from '@/components/stand-ins/stand-in-offer';
import { InlineNotice } from '@/components/ui';
import { statusTones } from '@/constants/form-look';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import type { KnownForm } from '@/lib/form-news';
import { changeLines, entryHeadline, entryNotes } from '@/lib/timeline-text';

interface FormNoticesProps {
  form: KnownForm;
  view: FormView | undefined;
}

/** Whatever the reader should know before the fields: why it came back, what is unusual, and in whose name they act. */
export function FormNotices({ form, view }: FormNoticesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const mine = useMe().id === form.requesterId;
  const refused = mine && (form.status === 'returned' || form.status === 'rejected');
  const verdict = refused && view?.timeline.findLast(({ action }) => action === 'return' || action === 'reject');
  const resubmission =
    !mine && form.status === 'pending' && view?.timeline.findLast(({ action }) => action === 'resubmit');
  return (
    <>
      {resubmission && (
        <InlineNotice
          tone="neutral"
          icon="history"
          title={t('detail.resubmitted')}
          message={[...changeLines(t, format, resubmission), ...entryNotes(t, resubmission)].join('\n')}
        />
      )}
      {verdict && (
        <InlineNotice
          tone={statusTones[form.status]}
          icon="chat-bubble-outline"
          title={entryHeadline(t, verdict)}
          message={verdict.comment ?? entryNotes(t, verdict).join(' ')}
        />
      )}
      {view?.limited && <InlineNotice tone="neutral" icon="lock-outline" message={t('detail.limited')} />}
      {form.onBehalfOf && (
        <InlineNotice icon="swap-horiz" message={t('detail.coveringFor', { name: form.onBehalfOf.displayName })} />
      )}
      {form.flags.map((flag) => (
        <FlagNotice key={flag} flag={flag} form={form} view={view} />
      ))}
      {mine && form.status === 'approved' && form.kind === 'leave' && <StandInOffer formId={form.id} />}
    </>
  );
}

function FlagNotice({ flag, form, view }: FormNoticesProps & { flag: FormFlag }): ReactElement {
  const { t } = useTranslation();
  const fitsAlone = flag === 'overdraws' && view?.balances.every(({ after }) => after !== null && after >= 0);
  const away = flag === 'uncovered' && form.allowedActions.includes('reassign') && view?.currentApprovers[0];
  return (
    <InlineNotice
      tone="warning"
      title={t(`detail.flag.${flag}`)}
      message={t(`detail.flagText.${fitsAlone ? 'overdrawsTogether' : flag}`)}
      action={
        away
          ? {
              label: t('detail.standInOf', { name: away.displayName }),
              onPress: () => router.push({ pathname: '/stand-ins', params: { userId: away.id } }),
            }
          : undefined
      }
    />
  );
}
