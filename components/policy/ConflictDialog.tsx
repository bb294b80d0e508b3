export { ConflictDialog } from './saving/ConflictDialog';
