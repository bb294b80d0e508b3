// On a phone the editor is a page of its own, and this is only its frame.
export { default as LazyCodeView } from './CodeView';
