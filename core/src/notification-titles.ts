import type { Language } from './contract/common';
import type { NotificationKind } from './contract/notifications';

// These reach lock screens and mailboxes, so they name no kind of form, leave type, reason or comment.
const titles: Record<Language, Record<NotificationKind, (name: string) => string>> = {
  en: {
    waiting: (name) => `A form from ${name} is waiting for you`,
    reminder: (name) => `Reminder: a form from ${name} is still waiting for you`,
    approved: () => 'Your form was approved',
    rejected: () => 'Your form was rejected',
    returned: () => 'Your form was returned for changes',
    corrected: () => 'Your approved leave was corrected',
    needs_approver: () => 'Your form needs an approver; tell an administrator',
    uncovered: (name) => `A form from ${name} is waiting on someone who is away`,
    about_you: () => 'A form about you has been concluded',
    cover_given: (name) => `You were named as stand-in for ${name}`,
    sign_in_reset: (name) => `${name} reset your sign-in`,
  },
  tr: {
    waiting: (name) => `${name} tarafından gönderilen form onayınızı bekliyor`,
    reminder: (name) => `Hatırlatma: ${name} tarafından gönderilen form hâlâ onayınızı bekliyor`,
    approved: () => 'Formunuz onaylandı',
    rejected: () => 'Formunuz reddedildi',
    returned: () => 'Formunuz düzeltme için iade edildi',
    corrected: () => 'Onaylı izninizde düzeltme yapıldı',
    needs_approver: () => 'Formunuzu onaylayacak kimse yok; sistem yöneticinize bildirin',
    uncovered: (name) => `${name} tarafından gönderilen form, yerinde olmayan bir onaycıda bekliyor`,
    about_you: () => 'Sizinle ilgili bir form sonuçlandı',
    cover_given: (name) => `${name} için vekil olarak atandınız`,
    sign_in_reset: (name) => `${name} giriş bilgilerinizi sıfırladı`,
  },
};

export function notificationTitle(language: Language, kind: NotificationKind, aboutName: string | null): string {
  return titles[language][kind](aboutName ?? '');
}
