export { DeclarationEditorScreen } from './PageEditorScreen';
