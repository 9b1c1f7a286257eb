import type * as en from '../en';
import type { Wording } from '../wording';

export const standIns: Wording<typeof en.standIns> = {
  title: 'Vekâletler',
  intro:
    'Vekiliniz, seçtiğiniz tarihlerde izin taleplerine sizin yerinize karar verebilir; sizin yetkiniz de sürer. Disiplin formları vekile devredilmez.',
  introFor:
    'Vekil, seçtiğiniz tarihlerde izin taleplerine bu kişinin yerine karar verebilir. Disiplin formları vekile devredilmez.',
  add: 'Vekil ata',
  empty: 'Atanmış vekil yok',
  given: 'Verilen vekâletler',
  received: 'Alınan vekâletler',
  active: 'Yürürlükte',
  person: 'Vekil',
  pick: 'Kişi seçin',
  from: 'İlk gün',
  until: 'Son gün',
  noPerson: 'Vekil olacak kişiyi seçin.',
  noDate: 'Tarih seçin.',
  past: 'Bu tarih geçmişte kaldı.',
  saved: '{{name}} vekil olarak atandı',
  end: 'Sonlandır',
  endFor: 'Vekâleti sonlandır: {{name}}',
  endTitle: 'Vekâlet sonlandırılsın mı?',
  endMessage: '{{name}}, {{dates}} tarihlerinde vekâleten karar veremeyecek.',
  ended: 'Vekâlet sonlandırıldı',
  offer: {
    title: 'Onaylı izin: {{dates}}',
    message: 'Bu tarihler için vekil atanmamış.',
    accept: 'Vekil seç',
    dismiss: 'Şimdi değil',
  },
};
