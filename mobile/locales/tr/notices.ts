import type * as en from '../en';
import type { Wording } from '../wording';

export const notices: Wording<typeof en.notices> = {
  empty: 'Henüz bildiriminiz yok',
  emptyHint: 'Onayınıza bir form geldiğinde veya formunuz sonuçlandığında burada görürsünüz.',
  markAll: 'Tümünü okundu olarak işaretle',
  unread: 'Okunmadı',
};
