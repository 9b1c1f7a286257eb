import type * as en from '../en';
import type { Wording } from '../wording';

export const payroll: Wording<typeof en.payroll> = {
  title: 'Bordro dosyası',
  previousMonth: 'Önceki ay',
  nextMonth: 'Sonraki ay',
  contents:
    'Her çalışanın seçilen aydaki onaylı izinlerini, türüne göre iş günü ve takvim günü olarak gösteren bir CSV dosyası. Ay sonunu aşan izinler bölünür, düzeltmeler yansıtılır.',
  pending:
    'Onay bekleyen talepler gün sayılarına dahil edilmez, adetleri son sütunda gösterilir. Dönemi kapatmadan önce sonuçlandırılmalarını sağlayın.',
  seePending: 'Bekleyen izinleri gör',
  download: 'Dosyayı indir',
  share: 'Dosyayı paylaş',
  fileName: 'izinler-{{month}}.csv',
};
