import type * as en from '../en';
import type { Wording } from '../wording';

export const calendar: Wording<typeof en.calendar> = {
  earlierYear: 'Önceki yıl',
  laterYear: 'Sonraki yıl',
  holidays: {
    empty: '{{year}} için tatil tanımlanmamış',
    emptyHint: 'Buraya eklenen tatiller izinden düşülmez.',
    add: 'Tatil ekle',
    edit: 'Tatili düzenle',
    addTurkey: 'Türkiye’nin resmî tatillerini ekle',
    addedTurkey_one: '{{count}} tatil eklendi',
    addedTurkey_other: '{{count}} tatil eklendi',
    name: 'Tatil adı',
    nameMissing: 'Tatil adını girin.',
    date: 'Tarih',
    dateMissing: 'Bir tarih seçin.',
    taken: 'Bu tatil o tarihte zaten kayıtlı.',
    halfDayHint: 'Arife günlerinde olduğu gibi izinden yarım gün düşülür',
    effect:
      'Bu tarihe denk gelen bekleyen izinler yeniden hesaplanır. Onaylı izinler düzeltilmek üzere Yönetim sayfasında listelenir.',
    remove: 'Tatili sil',
    confirmRemove: '{{name}} silinsin mi?',
    removed: 'Tatil silindi',
  },
  settings: {
    week: 'İzinden sayılan günler',
    weekHint: 'Türkiye’de birçok iş yeri cumartesiyi de sayar.',
    weekEmpty: 'En az bir gün seçin.',
    weekEffect:
      'Kaydettiğinizde bekleyen izinler yeniden hesaplanır. Gün sayısı değişen onaylı izinler düzeltilmek üzere Yönetim sayfasında listelenir.',
    reminders: 'Hatırlatmalar',
    reminderDays: 'Hatırlatma süresi (iş günü)',
    reminderHint:
      'Bu süre dolunca adım gecikmiş sayılır ve onaycılara hatırlatılır. Bundan sonra başlayan adımlar için geçerlidir.',
    reminderRange: '{{min}} ile {{max}} arasında bir tam sayı girin.',
    conflict:
      'Başka bir sistem yöneticisi bu ayarları az önce kaydetti: {{week}}; hatırlatma süresi {{days}}. Kendi ayarlarınızı uygulamak için yeniden kaydedin.',
  },
};
