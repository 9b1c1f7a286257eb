import type * as en from '../en';
import type { Wording } from '../wording';

export const myForms: Wording<typeof en.myForms> = {
  empty: 'Henüz formunuz yok',
  emptyHint: 'Talepleriniz ve durumları burada görünür.',
  createFirst: 'İlk izin talebinizi oluşturun',
  noDates: 'Tarih seçilmedi',
  sent: 'Gönderim: {{date}}',
  begun: 'Oluşturma: {{date}}',
  step: 'Adım {{step}}/{{total}}',
  files_one: '{{count}} ek',
  files_other: '{{count}} ek',
  needsApprover: 'Onaycı atanmalı',
  onDevice: 'Bu cihazda kayıtlı',
  twoVersions: 'İki ayrı yerde değişti',
  corrected: {
    shorten: 'Kısaltıldı',
    recount: 'Yeniden hesaplandı',
    cancel: 'İptal edildi',
  },
};
