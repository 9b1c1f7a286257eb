export { PayrollScreen as default } from '@/components/payroll/payroll-screen';
