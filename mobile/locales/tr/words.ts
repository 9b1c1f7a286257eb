import type * as en from '../en';
import type { Wording } from '../wording';

export const words: Wording<typeof en.words> = {
  status: {
    draft: 'Taslak',
    pending: 'Onay bekliyor',
    approved: 'Onaylandı',
    rejected: 'Reddedildi',
    returned: 'İade edildi',
    withdrawn: 'Geri çekildi',
  },
  kind: {
    leave: 'İzin',
    disciplinary: 'Disiplin',
  },
  formName: {
    leave: 'İzin talebi',
    disciplinary: 'Disiplin formu',
  },
  leaveType: {
    annual: 'Yıllık izin',
    sick: 'Hastalık izni',
    unpaid: 'Ücretsiz izin',
    excuse: 'Mazeret izni',
  },
  category: {
    attendance: 'Devamsızlık',
    conduct: 'Tutum ve davranış',
    safety: 'İş güvenliği',
    other: 'Diğer',
  },
  role: {
    employee: 'Çalışan',
    approver: 'Onaycı',
    hr: 'İK',
    admin: 'Sistem yöneticisi',
  },
  field: {
    leaveType: 'İzin türü',
    startDate: 'Başlangıç tarihi',
    endDate: 'Bitiş tarihi',
    halfDay: 'Yarım gün',
    workingDays: 'İş günü',
    reason: 'Açıklama',
    subject: 'İlgili çalışan',
    incidentDate: 'Olay tarihi',
    category: 'Kategori',
    description: 'Olayın açıklaması',
  },
  resolver: {
    manager: 'Bağlı olduğu yönetici',
    manager2: 'Bir üst yönetici',
    role: 'Rol',
    user: 'Belirli bir kişi',
  },
  route: {
    title: 'Kimler onaylayacak',
    skipped: 'Atlandı',
    nobody: 'Bu adımı onaylayabilecek kimse yok',
    or: '{{names}} veya {{last}}',
    orOthers: '{{names}} veya diğer {{count}} kişi',
  },
  routeNote: {
    no_manager: 'Bu kademede yönetici yok.',
    manager_ineligible: 'Bu yönetici pasif veya formun tarafı.',
    hr_added: 'Adım atlanarak onay verilemeyeceği için İK eklendi.',
    user_ineligible: 'Belirtilen kişi pasif veya formun tarafı olduğu için İK’ya yönlendirildi.',
    no_admin: 'Uygun sistem yöneticisi olmadığı için İK’ya yönlendirildi.',
    no_hr: 'Uygun İK yetkilisi olmadığı için sistem yöneticilerine yönlendirildi.',
  },
};
