export { absentCloud as cloud } from './cloudAbsent';
