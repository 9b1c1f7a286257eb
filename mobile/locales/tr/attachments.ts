import type * as en from '../en';
import type { Wording } from '../wording';

export const attachments: Wording<typeof en.attachments> = {
  title: 'Ekler',
  add: 'Dosya ekle',
  limits: 'PDF, JPEG, PNG, HEIC veya DOCX. En fazla 10 dosya, her biri en fazla 10 MB.',
  offline: 'Çevrimdışısınız. Dosya eklemek için bağlantı gerekir.',
  sources: { camera: 'Kamera', library: 'Fotoğraflar', files: 'Dosyalar' },
  denied: 'Erişim izni kapalı',
  deniedHelp: 'Ayarlardan erişim izni verebilir veya Dosyalar’dan seçim yapabilirsiniz.',
  openSettings: 'Ayarları aç',
  pickFailed: 'Açılamadı. Tekrar deneyin veya başka bir kaynak kullanın.',
  uploading: '{{name}} yükleniyor',
  retryNamed: 'Tekrar dene: {{name}}',
  removeNamed: 'Kaldır: {{name}}',
  unsent: 'Bir dosya eklenemedi. Önce tekrar deneyin veya dosyayı kaldırın.',
  menu: '{{name}} için seçenekler',
  open: 'Aç',
  openNamed: 'Aç: {{name}}',
  openFailed: 'Dosya açılamadı',
  deleteTitle: 'Ek silinsin mi?',
  deleteMessage: '{{name}} formdan kalıcı olarak silinecek.',
  deleted: 'Ek silindi',
};
