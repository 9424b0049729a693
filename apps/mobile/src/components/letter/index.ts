export { default as Dateline } from './Dateline';
export { default as LetterPaper } from './LetterPaper';
export { default as PaperAction } from './PaperAction';
export { default as PaperSheet } from './PaperSheet';
export { default as SerifText, LETTER_TYPE } from './SerifText';
export { default as StoredPhoto } from './StoredPhoto';
