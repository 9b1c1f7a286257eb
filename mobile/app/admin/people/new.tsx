export { NewPersonScreen as default } from '@/components/people/new-person-screen';
