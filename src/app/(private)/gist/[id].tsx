export { GistScreen as default } from '@/screens/Gist';
