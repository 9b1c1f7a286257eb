import { laterScreens } from '@/components/shell/deferred-parts';

export default laterScreens.component('UnitsScreen');
