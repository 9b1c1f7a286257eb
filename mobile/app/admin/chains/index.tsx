export { FormTypesScreen as default } from '@/components/chains/form-types-screen';
