import { attentionKinds, type AttentionKind, type Overview } from '@hr-approval/core';
import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

export interface AdminTask {
  title: string;
  hint: string;
  icon: IconName;
  tone: Tone;
  /** Where it is put right. */
  href: Href;
  done: boolean;
}

const formLooks: Record<AttentionKind, Pick<AdminTask, 'icon' | 'tone'>> = {
  needs_approver: { icon: 'person-off', tone: 'danger' },
  uncovered: { icon: 'flight-takeoff', tone: 'danger' },
  overdue: { icon: 'schedule', tone: 'warning' },
  needs_recount: { icon: 'calculate', tone: 'warning' },
};

type StandingTask = 'hr' | 'managers' | 'entitlements' | 'invitations';

function standingTasks(t: TFunction, overview: Overview): Record<StandingTask, AdminTask> {
  const { year, hasHr, withoutManager, withoutEntitlement, uninvited } = overview;
  return {
    hr: {
      title: t('admin.attention.noHr'),
      hint: t('admin.attention.noHrFix'),
      icon: 'badge',
      tone: 'danger',
      href: '/admin/people?choose=hr',
      done: hasHr,
    },
    managers: {
      title: t('admin.attention.withoutManager', { count: withoutManager }),
      hint: t('admin.attention.withoutManagerFix'),
      icon: 'account-tree',
      tone: 'warning',
      href: '/admin/people?filter=no_manager',
      done: withoutManager === 0,
    },
    entitlements: {
      title: t('admin.attention.withoutEntitlement', { count: withoutEntitlement, year }),
      hint: t('admin.setUp.entitlementsHint'),
      icon: 'beach-access',
      tone: 'warning',
      href: '/admin/entitlements',
      done: withoutEntitlement === 0,
    },
    invitations: {
      title: t('admin.attention.uninvited', { count: uninvited }),
      hint: t('admin.attention.uninvitedFix'),
      icon: 'mail-outline',
      tone: 'info',
      href: '/admin/people?signIn=none',
      done: uninvited === 0,
    },
  };
}

function holidayTask(t: TFunction, year: number): AdminTask {
  return {
    title: t('admin.attention.noHolidays', { year }),
    hint: t('admin.setUp.holidaysHint'),
    icon: 'event-busy',
    tone: 'warning',
    href: `/admin/holidays?year=${year}`,
    done: false,
  };
}

/** What a new organisation works through, in order, with what is done already. */
export function setUpTasks(t: TFunction, overview: Overview): AdminTask[] {
  const { year, people, yearsWithoutHolidays } = overview;
  const { hr, managers, entitlements, invitations } = standingTasks(t, overview);
  return [
    {
      title: t('admin.setUp.people'),
      hint: t('admin.setUp.peopleHint'),
      icon: 'group-add',
      tone: 'brand',
      href: '/admin/people',
      done: people > 1,
    },
    { ...hr, title: t('admin.setUp.hr'), hint: t('admin.setUp.hrHint') },
    {
      ...managers,
      title: t('admin.setUp.managers'),
      hint: people > 1 ? managers.title : t('admin.setUp.managersHint'),
      done: people > 1 && managers.done,
    },
    { ...holidayTask(t, year), title: t('admin.setUp.holidays', { year }), done: !yearsWithoutHolidays.includes(year) },
    { ...entitlements, title: t('admin.setUp.entitlements', { year }) },
    {
      ...invitations,
      title: t('admin.setUp.invite'),
      hint: invitations.done ? t('admin.setUp.inviteHint') : invitations.title,
      href: invitations.done ? '/admin/people/new' : invitations.href,
      done: people > 1 && invitations.done,
    },
  ];
}

/** What is wrong now, the most pressing first. */
export function attentionTasks(t: TFunction, overview: Overview): AdminTask[] {
  const { forms, inactiveSteps, yearsWithoutHolidays, yearToOpen } = overview;
  const { hr, managers, entitlements, invitations } = standingTasks(t, overview);
  const tasks: AdminTask[] = [
    ...attentionKinds.map((kind): AdminTask => ({
      ...formLooks[kind],
      title: t(`admin.attention.${kind}`, { count: forms[kind] }),
      hint: t(`admin.attention.fix.${kind}`),
      href: `/admin/forms?attention=${kind}`,
      done: forms[kind] === 0,
    })),
    hr,
    ...inactiveSteps.map(({ formTypeId, kind, order, displayName }): AdminTask => ({
      title: t('admin.attention.inactiveStep', { name: displayName }),
      hint: t('admin.attention.inactiveStepFix', { form: t(`words.formName.${kind}`), order }),
      icon: 'link-off',
      tone: 'warning',
      href: `/admin/chains/${formTypeId}`,
      done: false,
    })),
    managers,
    {
      title: t('admin.attention.yearToOpen', { year: yearToOpen }),
      hint: t('admin.attention.yearToOpenFix'),
      icon: 'event-repeat',
      tone: 'warning',
      href: `/admin/open-year?year=${yearToOpen}`,
      done: yearToOpen === null,
    },
    entitlements,
    ...yearsWithoutHolidays.map((year) => holidayTask(t, year)),
    invitations,
  ];
  return tasks.filter(({ done }) => !done);
}
