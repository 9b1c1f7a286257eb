export { NewFormScreen as default } from '@/components/editor/editor-routes';
