export { AllFormsScreen as default } from '@/components/admin/all-forms-screen';
