// Only `deferred-parts` may import this. It is one file because Metro moves whatever two deferred files share into
// the first load.

// This one is in the first load, but would otherwise be run only at the first tap on a form.
import '@/components/detail/form-detail-screen';
import '@/lib/later-wording';

export { AdminHome } from '@/components/admin/admin-home';
export { AllFormsScreen } from '@/components/admin/all-forms-screen';
export { AttachmentList } from '@/components/attachments/attachment-list';
export { AuditScreen } from '@/components/audit/audit-screen';
export { HolidaysScreen } from '@/components/calendar/holidays-screen';
export { WorkWeekScreen } from '@/components/calendar/settings-screen';
export { FormTypesScreen } from '@/components/chains/form-types-screen';
export { ChartScreen } from '@/components/chart/chart-screen';
export { TeamScreen } from '@/components/chart/team-screen';
export { EditFormScreen, NewFormScreen } from '@/components/editor/editor-routes';
export { EntitlementsScreen } from '@/components/entitlements/entitlements-screen';
export { OpenYearScreen } from '@/components/entitlements/open-year-screen';
export { PersonEntitlementsScreen } from '@/components/entitlements/person-entitlements-screen';
export { ImportScreen } from '@/components/import/import-screen';
export { MyFormsScreen } from '@/components/my-forms/my-forms-screen';
export { NotificationHistory } from '@/components/notifications/notification-history';
export { PayrollScreen } from '@/components/payroll/payroll-screen';
export { NewPersonScreen } from '@/components/people/new-person-screen';
export { OffboardingScreen } from '@/components/people/offboarding-screen';
export { PeopleScreen } from '@/components/people/people-screen';
export { PersonScreen } from '@/components/people/person-screen';
export { OwnProfile } from '@/components/profile/own-profile';
export { StandInsScreen } from '@/components/stand-ins/stand-ins-screen';
export { UnitsScreen } from '@/components/units/units-screen';
