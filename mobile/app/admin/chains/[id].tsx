import { chainEditor } from '@/components/shell/deferred-parts';

export default chainEditor.component('ChainEditorScreen');
