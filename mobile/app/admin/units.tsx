export { UnitsScreen as default } from '@/components/units/units-screen';
