// Both need the occupations' other titles. In two lazy chunks, the web bundler would move that
// large file into the first load.
export { OccupationSearch } from './occupation-search';
export { PasteSheet } from './paste-sheet';
