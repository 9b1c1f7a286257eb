import type { Language } from '@hr-approval/core';

import { passwordLength } from '../passwords';

const { min, max } = passwordLength;

const en = {
  productName: 'HR Approval',
  languageName: 'English',
  signIn: 'Sign in',
  code: 'Organisation code',
  login: 'Employee number or work e-mail',
  password: 'Password',
  show: 'Show',
  hide: 'Hide',
  forgotten: 'Forgot your password? Ask your HR administrator for a new link.',
  faults: {
    unknownCode: 'No organisation has this code. Ask HR for yours.',
    incomplete: 'Enter your employee number or e-mail, and your password.',
    wrong: 'The employee number, e-mail or password is wrong.',
  },
  throttled: (minutes: number): string =>
    `Too many failed attempts. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`,
  demoTitle: 'Try it as a sample person',
  orPassword: 'or with a password',
  roles: { employee: 'Employee', approver: 'Manager', hr: 'HR officer', admin: 'Administrator' },
  choosePassword: 'Choose your password',
  newPassword: 'New password',
  passwordHint: `At least ${min} characters. A few words together are easy to remember.`,
  badPassword: `The password must be ${min} to ${max} characters long.`,
  savePassword: 'Save password',
  passwordSet: 'Your password is set',
  passwordSetHint: 'Sign in to the app with these details and your new password.',
  openApp: 'Open the phone app',
  openInBrowser: 'Continue in the browser',
  notices: {
    expired: { title: 'This page has expired', body: 'Close it and tap “Sign in” in the app again.' },
    refused: {
      title: 'Sign-in could not start',
      body: 'Close this page and try again from the app. If it happens again, show this to your administrator.',
    },
    failed: { title: 'Something went wrong', body: 'Go back and try again in a moment.' },
    deadLink: {
      title: 'This link no longer works',
      body: 'It has been used, has expired or is incomplete. If you have chosen a password, sign in with it. Otherwise ask your HR administrator for a new link.',
    },
  },
};

const tr: typeof en = {
  productName: 'İK Onay',
  languageName: 'Türkçe',
  signIn: 'Giriş yap',
  code: 'Kurum kodu',
  login: 'Sicil numarası veya iş e-postası',
  password: 'Şifre',
  show: 'Göster',
  hide: 'Gizle',
  forgotten: 'Şifrenizi mi unuttunuz? İK biriminizden yeni bir bağlantı isteyin.',
  faults: {
    unknownCode: 'Bu koda sahip bir kurum bulunamadı. Kurum kodunuzu İK’dan öğrenebilirsiniz.',
    incomplete: 'Sicil numaranızı veya e-postanızı ve şifrenizi girin.',
    wrong: 'Sicil numarası, e-posta veya şifre hatalı.',
  },
  throttled: (minutes) => `Çok fazla hatalı deneme yapıldı. ${minutes} dakika sonra tekrar deneyin.`,
  demoTitle: 'Örnek bir kişiyle deneyin',
  orPassword: 'veya şifrenizle',
  roles: { employee: 'Çalışan', approver: 'Yönetici', hr: 'İK yetkilisi', admin: 'Sistem yöneticisi' },
  choosePassword: 'Şifrenizi belirleyin',
  newPassword: 'Yeni şifre',
  passwordHint: `En az ${min} karakter. Birkaç kelimeden oluşan bir şifre kolay hatırlanır.`,
  badPassword: `Şifre en az ${min}, en fazla ${max} karakter olmalıdır.`,
  savePassword: 'Şifreyi kaydet',
  passwordSet: 'Şifreniz kaydedildi',
  passwordSetHint: 'Uygulamaya aşağıdaki bilgiler ve yeni şifrenizle giriş yapabilirsiniz.',
  openApp: 'Mobil uygulamayı aç',
  openInBrowser: 'Tarayıcıda devam et',
  notices: {
    expired: { title: 'Bu sayfanın süresi doldu', body: 'Sayfayı kapatıp uygulamada yeniden “Giriş yap”a dokunun.' },
    refused: {
      title: 'Giriş başlatılamadı',
      body: 'Sayfayı kapatıp uygulamadan tekrar deneyin. Sorun sürerse bu ekranı sistem yöneticinize gösterin.',
    },
    failed: { title: 'Bir sorun oluştu', body: 'Geri dönüp biraz sonra tekrar deneyin.' },
    deadLink: {
      title: 'Bu bağlantı artık geçerli değil',
      body: 'Bağlantı daha önce kullanılmış, süresi dolmuş veya eksik kopyalanmış. Şifrenizi belirlediyseniz giriş yapabilirsiniz. Belirlemediyseniz İK biriminizden yeni bir bağlantı isteyin.',
    },
  },
};

export const wording: Record<Language, typeof en> = { en, tr };
