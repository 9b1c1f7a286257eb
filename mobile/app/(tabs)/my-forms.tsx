export { MyFormsScreen as default } from '@/components/my-forms/my-forms-screen';
