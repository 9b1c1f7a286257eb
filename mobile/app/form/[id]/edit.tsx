export { EditFormScreen as default } from '@/components/editor/editor-routes';
