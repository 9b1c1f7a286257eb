import type * as en from '../en';
import type { Wording } from '../wording';

export const inbox: Wording<typeof en.inbox> = {
  lists: 'Listeler',
  waiting: 'Bekleyenler',
  decided: 'Karar verdiklerim',
  filter: 'Form türü',
  empty: {
    title: 'Onayınızı bekleyen form yok',
    message: 'Kararınızı bekleyen formlar gönderildikleri anda burada görünür.',
    action: 'İzin talep et',
  },
  emptyKind: { title: 'Bu türde form yok', action: 'Tümünü göster' },
  emptyDecided: {
    title: 'Henüz karar vermediniz',
    message: 'Onayladığınız, iade ettiğiniz veya reddettiğiniz formlar burada saklanır.',
  },
  approveFor: 'Onayla: {{name}} tarafından gönderilen form',
  youDecided: { approve: 'Onayladınız', reject: 'Reddettiniz', return: 'İade ettiniz' },
  select: {
    start: 'Seç',
    all: 'Tümünü seç',
    none: 'Temizle',
    approve: 'Onayla ({{count}})',
    hint: 'Birlikte onaylayacağınız izin taleplerine dokunun.',
    limit: 'Tek seferde en fazla {{count}} talep onaylanabilir.',
    oneByOne: 'Toplu onaylanamaz',
  },
  bulk: {
    title_one: '{{count}} izin talebi onaylansın mı?',
    title_other: '{{count}} izin talebi onaylansın mı?',
    message: 'Her talep ayrı işlenir. Değişen bir talep onaylanmaz, yeniden incelemeniz için bekler.',
    overlap: 'Bu talepler çakışıyor: {{date}} tarihinde talep sahiplerinden {{people}} kişi izinli olacak.',
    done_one: '{{count}} talep onaylandı',
    done_other: '{{count}} talep onaylandı',
    partly: '{{count}} talepten {{done}} tanesi onaylandı',
    leftOver_one: 'Bir talebi yeniden incelemeniz gerekiyor.',
    leftOver_other: '{{count}} talebi yeniden incelemeniz gerekiyor.',
    open: 'Aç',
    openFor: 'Aç: {{name}} tarafından gönderilen form',
  },
};
