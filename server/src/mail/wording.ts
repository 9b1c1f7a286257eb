import type { Language } from '@hr-approval/core';

import type { InvitationKind, Recipient } from './queries';

interface Wording {
  openForm: string;
  openApp: string;
  subjects: Record<InvitationKind, (organisation: string) => string>;
  invitation(name: string, url: string, days: number, recipient: Recipient): string;
}

export const wording: Record<Language, Wording> = {
  en: {
    openForm: 'Open the form:',
    openApp: 'Open the app:',
    subjects: {
      invitation: (organisation) => `You are invited to the HR app of ${organisation}`,
      reset: (organisation) => `Choose a new password for the HR app of ${organisation}`,
    },
    invitation: (name, url, days, { organisationCode, login }) =>
      [
        `Hello ${name},`,
        `Choose your password at this link. It works once, for ${days} days.\n${url}`,
        `Then sign in with:\nOrganisation code: ${organisationCode}\nEmployee number or work e-mail: ${login}`,
      ].join('\n\n'),
  },
  tr: {
    openForm: 'Formu açmak için:',
    openApp: 'Uygulamayı açmak için:',
    subjects: {
      invitation: (organisation) => `${organisation} İK uygulamasına davet edildiniz`,
      reset: (organisation) => `${organisation} İK uygulaması için yeni şifrenizi belirleyin`,
    },
    invitation: (name, url, days, { organisationCode, login }) =>
      [
        `Sayın ${name},`,
        `Şifrenizi aşağıdaki bağlantıdan belirleyebilirsiniz. Bağlantı tek kullanımlıktır ve ${days} gün geçerlidir.\n${url}`,
        `Giriş bilgileriniz:\nKurum kodu: ${organisationCode}\nSicil numarası veya iş e-postası: ${login}`,
      ].join('\n\n'),
  },
};
