export { BookScreen } from './BookScreen';
export { LibraryScreen } from './LibraryScreen';
export { NotesScreen } from './NotesScreen';
export { ReaderScreen } from './ReaderScreen';
export { ShelfScreen } from './ShelfScreen';
