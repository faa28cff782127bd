export { VocabularyScreen as default } from '@/screens/Vocabulary';
