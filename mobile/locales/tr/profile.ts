import type * as en from '../en';
import type { Wording } from '../wording';

export const profile: Wording<typeof en.profile> = {
  balance: '{{year}} yıllık izin bakiyesi',
  used: 'Hak edilen {{total}}, kullanılan {{used}}',
  organisation: 'Kurum',
  unit: 'Birim',
  manager: 'Yönetici',
  login: 'Kullanıcı adı',
  standIns: 'Vekâletler',
  standInsHint: 'Siz yokken onay verecek kişiyi belirleyin',
  team: 'Ekibim',
  test: 'Deneme bildirimi göster',
  testTitle: 'Bu bir deneme bildirimidir',
  signOut: 'Çıkış yap',
  signOutTitle: 'Çıkış yapılsın mı?',
  signOutMessage: 'Çevrimdışı okumak için saklanan formlar bu cihazdan silinir.',
  signOutWithDrafts:
    'Bazı taslaklarınız yalnızca bu cihazda kayıtlı. Bir sonraki girişiniz için saklanır; başkası göremez.',
};
