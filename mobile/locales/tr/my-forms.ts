import type * as en from '../en';
import type { Wording } from '../wording';

export const myForms: Wording<typeof en.myForms> = {
  empty: 'Henüz formunuz yok',
  emptyHint: 'Talepleriniz ve durumları burada görünür.',
  createFirst: 'İlk izin talebinizi oluşturun',
  noDates: 'Tarih seçilmedi',
  onDevice: 'Bu cihazda kayıtlı',
  twoVersions: 'İki ayrı yerde değişti',
};
