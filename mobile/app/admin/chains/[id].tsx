export { ChainEditorScreen as default } from '@/components/chains/chain-editor-screen';
