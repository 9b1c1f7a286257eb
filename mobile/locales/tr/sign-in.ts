import type * as en from '../en';
import type { Wording } from '../wording';

export const signIn: Wording<typeof en.signIn> = {
  lead: 'İzin taleplerinizi ve onaylarınızı bulunduğunuz her yerden yönetin.',
  code: 'Kurum kodu',
  codeHint: 'Bu kodu İK biriminizden öğrenebilirsiniz.',
  codeMissing: 'Kurum kodunuzu girin.',
  action: 'Giriş yap',
  demo: 'Örnek şirketi deneyin',
  unknownCode: 'Bu kodla kayıtlı bir kurum yok. Kodu İK biriminizden teyit edin.',
  refused: 'Giriş yapılamadı. Tekrar deneyin veya İK biriminize başvurun.',
  blocked: 'Giriş sayfası açılamadı. Açılır pencerelere izin verip tekrar deneyin.',
  expired: 'Oturumunuz sona erdi. Yeniden giriş yapın; taslaklarınız saklanıyor.',
  language: 'Dil',
};
