export { NoteComposerScreen as default } from '@/screens/NoteComposerScreen';
